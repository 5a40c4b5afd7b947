import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { Screen, StateView } from '../common';

export function MissingContact(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('contact.detailTitle')}>
      <StateView
        icon="trash"
        accent={TOOLS.contact.accent}
        title={t('contact.missingTitle')}
        message={t('contact.missingMessage')}
      />
    </Screen>
  );
}
