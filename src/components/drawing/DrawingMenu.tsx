import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useRecord } from '../../hooks/useRecords';
import type { Drawing } from '../../types/drawing';
import { formatCopyTitle } from '../../utils/formatting';
import { truncateText } from '../../utils/text';
import { showErrorToast, showToast } from '../../utils/toast';
import { ActionSheet, RenameSheet, type MenuAction } from '../common';

export type DrawingMenuState = { step: 'actions' | 'rename'; drawing: Drawing };

type DrawingMenuProps = {
  state: DrawingMenuState;
  /** Called with undefined when the menu has closed. */
  onChangeState: (state: DrawingMenuState | undefined) => void;
  onDelete: (record: Drawing) => void;
};

export function DrawingMenu({
  state: { step, drawing },
  onChangeState,
  onDelete,
}: DrawingMenuProps): ReactElement {
  const { t } = useTranslation();
  const {
    collections: { drawings },
    database,
  } = useStores();
  const { fileWriteFailure } = useStore(database.health);
  const storedVersion = useRecord(drawings, drawing.id);
  const title = drawing.title || t('common.untitled');

  /** Sync can change or delete the record while the menu is open. */
  function applyToStoredVersion(action: (record: Drawing) => void): void {
    if (storedVersion) {
      action(storedVersion);
    } else {
      showErrorToast(t('common.deletedRecord.title'));
    }
  }

  // A stroke file is immutable, so the copy shares it.
  function duplicateDrawing({ strokePath }: Drawing): void {
    const copy = drawings.createRecord({
      title: formatCopyTitle(title),
      strokePath,
    });
    showToast(t('common.duplicated', { title: truncateText(copy.title) }));
  }

  const actions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: t('common.rename'),
      onPress: () => onChangeState({ step: 'rename', drawing }),
    },
    {
      icon: 'copy-outline',
      label: t('common.duplicate'),
      // A copy would lack the strokes that are not written yet.
      disabledReason:
        fileWriteFailure && t(`common.storage.${fileWriteFailure}`),
      onPress: () => applyToStoredVersion(duplicateDrawing),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => applyToStoredVersion(onDelete),
    },
  ];

  return step === 'actions' ? (
    <ActionSheet
      title={title}
      actions={actions}
      onClosed={() => onChangeState(undefined)}
    />
  ) : (
    <RenameSheet
      recordId={drawing.id}
      initialName={drawing.title}
      onSubmit={name =>
        applyToStoredVersion(({ id }) =>
          drawings.updateRecord(id, { title: name }),
        )
      }
      onClosed={() => onChangeState(undefined)}
    />
  );
}
