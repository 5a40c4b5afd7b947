import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordView, Screen } from '../common';

export function MissingContact(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('contact.detailTitle')}>
      <DeletedRecordView toolId="contact" />
    </Screen>
  );
}
