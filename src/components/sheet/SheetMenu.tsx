import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { pickContent } from '../../domain/sheet/editing/content';
import { useCsvExport } from '../../hooks/sheet/useCsvExport';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { Sheet } from '../../types/sheet';
import { formatCopyTitle } from '../../utils/formatting';
import { truncateText } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { ActionSheet, RenameSheet, type MenuAction } from '../common';

type SheetMenuProps = {
  /** The menu is open while this is set. The rename form outlives it, so keep the component mounted. */
  sheet: Sheet | undefined;
  onRename: (name: string, sheet: Sheet) => void;
  onDeleted?: () => void;
  onClosed: () => void;
};

export function SheetMenu({
  sheet,
  onRename,
  onDeleted,
  onClosed,
}: SheetMenuProps): ReactElement {
  const { t } = useTranslation();
  const { sheets } = useStores().collections;
  const deleteWithUndo = useDeleteWithUndo(sheets);
  const exportSheet = useCsvExport();
  const [renamedSheet, setRenamedSheet] = useState<Sheet>();

  function duplicateSheet(original: Sheet): void {
    const name = formatCopyTitle(original.name);
    sheets.createRecord({ ...pickContent(original), name });
    showToast(t('common.duplicated', { title: truncateText(name) }));
  }

  function deleteSheet(target: Sheet): void {
    deleteWithUndo(target);
    onDeleted?.();
  }

  function listActions(target: Sheet): MenuAction[] {
    return [
      {
        icon: 'create-outline',
        label: t('common.rename'),
        onPress: () => setRenamedSheet(target),
      },
      {
        icon: 'copy-outline',
        label: t('common.duplicate'),
        onPress: () => duplicateSheet(target),
      },
      {
        icon: 'share-outline',
        label: t('sheet.csv.export'),
        onPress: () => exportSheet(target),
      },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => deleteSheet(target),
      },
    ];
  }

  return (
    <>
      {sheet && (
        <ActionSheet
          title={sheet.name}
          actions={listActions(sheet)}
          onClosed={onClosed}
        />
      )}
      {renamedSheet && (
        <RenameSheet
          recordId={renamedSheet.id}
          initialName={renamedSheet.name}
          onSubmit={name => onRename(name, renamedSheet)}
          onClosed={() => setRenamedSheet(undefined)}
        />
      )}
    </>
  );
}
