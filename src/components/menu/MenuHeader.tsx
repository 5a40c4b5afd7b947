import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { getNextMidnightMs } from '../../domain/time/boundaries';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../utils/formatting';
import { IconButton, Text } from '../common';

export function MenuHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow(getNextMidnightMs);
  return (
    <View style={styles.header}>
      <View style={styles.date}>
        <Text
          role="heading"
          variant="display"
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(nowMs, 'weekday')}
        </Text>
        <Text variant="label" color="textMuted">
          {formatDate(nowMs, 'monthDay')}
        </Text>
      </View>
      <IconButton
        icon="search"
        variant="surface"
        label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="tv-outline"
        variant="surface"
        label={t('desk.title')}
        onPress={() => navigation.navigate('Desk')}
      />
      <IconButton
        icon="settings-outline"
        variant="surface"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  date: { flex: 1, paddingLeft: spacing.xs },
});
