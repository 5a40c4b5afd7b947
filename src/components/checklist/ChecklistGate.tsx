import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useRecord } from '../../hooks/useRecords';
import type { Checklist } from '../../types/checklist';
import { LoadGate, Screen, StateView } from '../common';
import { ACCENT } from './accent';

type ChecklistGateProps = {
  checklistId: string;
  children: (checklist: Checklist) => ReactElement;
};

/** Renders the screen of one checklist, or its loading, error or deleted state. */
export function ChecklistGate({
  checklistId,
  children,
}: ChecklistGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const checklist = useRecord(stores.collections.checklists, checklistId);
  return (
    <LoadGate
      sources={stores.checklist.sources}
      screenTitle={t('tools.checklist')}
    >
      {checklist ? (
        children(checklist)
      ) : (
        <Screen title={t('tools.checklist')}>
          <StateView
            icon="trash"
            accent={ACCENT}
            title={t('checklist.detail.missingTitle')}
            message={t('checklist.detail.missingMessage')}
            action={{
              label: t('checklist.detail.openList'),
              onPress: () =>
                navigation.dispatch(StackActions.popTo('ChecklistList')),
            }}
          />
        </Screen>
      )}
    </LoadGate>
  );
}
