import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { MenuEditor } from '../../components/premium/MenuEditor';
import { Upsell } from '../../components/premium/Upsell';
import { useSetting } from '../../hooks/useSetting';

export function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useSetting('premium');
  return (
    <Screen title={t('premium.menuEditor.title')}>
      {isPremium ? <MenuEditor /> : <Upsell />}
    </Screen>
  );
}
