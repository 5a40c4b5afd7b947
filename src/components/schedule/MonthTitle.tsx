import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../common';

type MonthTitleProps = { month: string; fontSize: number };

export function MonthTitle({ month, fontSize }: MonthTitleProps): ReactElement {
  const { t } = useTranslation();
  const firstDay = moment(month);
  return (
    <Text
      weight="bold"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {firstDay.format(t('schedule.primaryMonthFormat'))}{' '}
      <Text color="textMuted" allowFontScaling={false} style={{ fontSize }}>
        {firstDay.format(t('schedule.secondaryMonthFormat'))}
      </Text>
    </Text>
  );
}
