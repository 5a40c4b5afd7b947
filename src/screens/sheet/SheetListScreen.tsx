import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  LoadGate,
  LoadingView,
  Screen,
  StateView,
} from '../../components/common';
import { SheetList } from '../../components/sheet/list/SheetList';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import {
  EMPTY_CONTENT,
  type SheetContent,
} from '../../domain/sheet/editing/content';
import { useCsvImport } from '../../hooks/sheet/useCsvImport';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function SheetListScreen({
  navigation,
}: ScreenProps<'SheetList'>): ReactElement {
  const { t } = useTranslation();
  const collection = useStores().collections.sheets;
  const sheets = useRecords(collection);
  const { isImporting, startImport } = useCsvImport(createSheet);

  function createSheet(name: string, content: SheetContent): void {
    // The second tap of a double tap arrives after the editor has taken the focus.
    if (navigation.isFocused()) {
      navigation.navigate('SheetEditor', {
        sheetId: collection.createRecord({ ...content, name }).id,
      });
    }
  }

  function findUnusedName(number = 1): string {
    const name = t('sheet.list.defaultName', { number });
    return sheets.some(sheet => sheet.name === name)
      ? findUnusedName(number + 1)
      : name;
  }

  const addAction = {
    label: t('sheet.list.create'),
    onPress: () => createSheet(findUnusedName(), EMPTY_CONTENT),
  };
  const importAction = {
    icon: 'download-outline',
    label: t('sheet.csv.import'),
    onPress: startImport,
  } as const;

  function renderContent(): ReactElement {
    if (isImporting) {
      return <LoadingView message={t('sheet.csv.importing')} />;
    }
    return sheets.length === 0 ? (
      <StateView
        icon={TOOLS.sheet.icon}
        accent={TOOLS.sheet.accent}
        title={t('sheet.list.emptyTitle')}
        message={t('sheet.list.emptyMessage')}
        action={{ icon: 'add', ...addAction }}
        secondaryAction={importAction}
      />
    ) : (
      <>
        <SheetList sheets={sheets} />
        <AddButton {...addAction} />
      </>
    );
  }

  return (
    <Screen
      title={t('tools.sheet')}
      actions={
        sheets.length > 0 ? [{ ...importAction, isDisabled: isImporting }] : []
      }
    >
      <LoadGate sources={[collection]}>{renderContent()}</LoadGate>
    </Screen>
  );
}
