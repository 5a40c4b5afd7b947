import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export type HeaderProps = {
  title: string;
  /** `head` keeps the end of a long title, which is the part that identifies a host. */
  titleEllipsizeMode?: 'head' | 'tail';
  actions?: IconButtonProps[];
};

export function Header({
  title,
  titleEllipsizeMode,
  actions = [],
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasFilledAction = actions.some(
    ({ variant, isChecked }) => variant === 'primary' || isChecked,
  );
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={goBack}
        />
      </View>
      <Text
        role="heading"
        variant="heading"
        weight="bold"
        numberOfLines={1}
        ellipsizeMode={titleEllipsizeMode}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        style={[
          styles.trailing,
          hasFilledAction && styles.alignedWithContent,
          { minWidth: actions.length * MIN_TOUCH_SIZE },
        ]}
      >
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 52,
    paddingHorizontal: spacing.sm,
  },
  leading: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
  trailing: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  alignedWithContent: { right: spacing.sm },
});
