import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = {
  title?: string;
  message?: string;
  onConfirm: () => void;
  onClosed: () => void;
};

export function DiscardDialog({
  title,
  message,
  ...callbacks
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...callbacks}
      isDestructive
      title={title ?? t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
