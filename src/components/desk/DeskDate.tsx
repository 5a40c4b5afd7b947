import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextMidnightMs } from '../../domain/time/boundaries';
import { useNow } from '../../hooks/useNow';
import { Text } from '../common';

export function DeskDate(): ReactElement {
  const { t } = useTranslation();
  const now = moment(useNow(getNextMidnightMs));
  return (
    <Text
      variant="display"
      weight="medium"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {now.format(t('desk.primaryDateFormat'))}{' '}
      <Text variant="display" color="textMuted">
        {now.format(t('desk.secondaryDateFormat'))}
      </Text>
    </Text>
  );
}
