import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { formatWholeMinutes } from '../../domain/timer/format';
import { useFocusWeek } from '../../hooks/timer/useFocusWeek';
import { useLoadStatus } from '../../hooks/useLoadStatus';
import { Card, Text } from '../common';
import { WeekChart } from './WeekChart';

const CHART_HEIGHT_RATIO = 0.09;

export function FocusWeekCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isLoaded =
    useLoadStatus([useStores().collections.focusLog]) === 'ready';
  const week = useFocusWeek(0);
  return (
    <Card onPress={() => navigation.navigate('FocusStatistics')}>
      <View style={styles.header}>
        <Text weight="semibold">{t('timer.statistics.thisWeek')}</Text>
        <Text variant="label" color="textMuted" isTabular>
          {isLoaded ? formatWholeMinutes(week.totalMs) : '–'}
        </Text>
      </View>
      <WeekChart week={week} height={Math.round(height * CHART_HEIGHT_RATIO)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
