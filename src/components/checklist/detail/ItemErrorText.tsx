import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  type ItemError,
} from '../../../domain/checklist';
import { Text } from '../../common';

type ItemErrorTextProps = { error: ItemError | undefined };

export function ItemErrorText({
  error,
}: ItemErrorTextProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="danger">
      {t(`checklist.errors.${error}`, {
        maxLength: MAX_ITEM_LENGTH,
        maxCount: MAX_ITEM_COUNT,
      })}
    </Text>
  );
}
