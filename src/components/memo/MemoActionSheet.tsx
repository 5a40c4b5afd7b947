import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMemoText, summarizeMemo } from '../../domain/memo/text';
import { useExtractionDisabledReason } from '../../hooks/extraction/useExtractionDisabledReason';
import { useTextActions } from '../../hooks/useTextActions';
import type { MemoText } from '../../types/memo';
import { ActionSheet, type MenuAction } from '../common';

type MemoActionSheetProps = {
  memo: MemoText;
  onExtract: (sourceText: string) => void;
  onDelete: () => void;
  onClosed: () => void;
};

export function MemoActionSheet({
  memo,
  onExtract,
  onDelete,
  onClosed,
}: MemoActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const text = formatMemoText(memo);
  const disabledReason = text === '' ? t('memo.textRequired') : undefined;
  const extractionDisabledReason = useExtractionDisabledReason(text);
  const actions: MenuAction[] = [
    {
      icon: 'sparkles-outline',
      label: t('extraction.title'),
      disabledReason: disabledReason ?? extractionDisabledReason,
      onPress: () => onExtract(text),
    },
    {
      icon: 'share-outline',
      label: t('common.share'),
      disabledReason,
      onPress: () => shareText(text),
    },
    {
      icon: 'copy-outline',
      label: t('common.copy'),
      disabledReason,
      onPress: () => copyText(text),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return (
    <ActionSheet
      title={summarizeMemo(memo).title || t('common.untitled')}
      actions={actions}
      onClosed={onClosed}
    />
  );
}
