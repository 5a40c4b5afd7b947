import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { ModalController } from '../../hooks/useModal';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

type BottomSheetProps = {
  modal: ModalController;
  title: string;
  /** Replaces closing, for a sheet that asks first. */
  onRequestClose?: () => void;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

export function BottomSheet({
  modal,
  title,
  onRequestClose = modal.closeModal,
  isScrollable = true,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const closeGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onRequestClose());
  return (
    <ModalFrame
      modal={modal}
      label={title}
      position="bottom"
      onRequestClose={onRequestClose}
    >
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <GestureDetector gesture={closeGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text
                role="heading"
                variant="title"
                weight="bold"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="muted"
                label={t('common.close')}
                onPress={onRequestClose}
              />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <FieldScrollView contentContainerStyle={styles.content}>
            {children}
          </FieldScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.bottomSheet,
    borderTopRightRadius: radii.bottomSheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.lg,
    paddingVertical: 6,
  },
  title: { flex: 1, minWidth: 0 },
  content: {
    gap: 14,
    paddingHorizontal: 20,
    paddingTop: 6,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
