import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextMidnightMs } from '../../domain/time/boundaries';
import { useNow } from '../../hooks/useNow';
import { Text } from '../common';

type DeskDateProps = { fontSize: number };

export function DeskDate({ fontSize }: DeskDateProps): ReactElement {
  const { t } = useTranslation();
  const now = moment(useNow(getNextMidnightMs));
  return (
    <Text
      weight="medium"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {now.format(t('desk.primaryDateFormat'))}{' '}
      <Text color="textMuted" allowFontScaling={false} style={{ fontSize }}>
        {now.format(t('desk.secondaryDateFormat'))}
      </Text>
    </Text>
  );
}
