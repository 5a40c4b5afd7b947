import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useModal } from '../../hooks/useModal';
import { ButtonRow } from './ButtonRow';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the dialog has closed. */
  onConfirm: () => void;
  onClosed: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClosed,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const modal = useModal(onClosed);
  return (
    <ModalFrame
      modal={modal}
      label={title}
      position="center"
      onRequestClose={modal.closeModal}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" weight="bold">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <ButtonRow
            buttons={[
              {
                variant: 'muted',
                label: cancelLabel ?? t('common.cancel'),
                onPress: modal.closeModal,
              },
              {
                variant: isDestructive ? 'danger' : 'primary',
                label: confirmLabel,
                onPress: () => modal.closeModalThen(onConfirm),
              },
            ]}
            style={styles.buttons}
          />
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radii.bottomSheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { lineHeight: 23 },
  buttons: { marginTop: spacing.md },
}));
