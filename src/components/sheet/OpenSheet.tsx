import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEditorNavigation } from '../../hooks/sheet/useEditorNavigation';
import { useOpenSheet } from '../../hooks/sheet/useOpenSheet';
import { SheetEditorContext } from '../../hooks/sheet/useSheetEditor';
import { useGoBack } from '../../hooks/useGoBack';
import type { Sheet } from '../../types/sheet';
import { Screen, type IconButtonProps } from '../common';
import { SheetMenu } from './SheetMenu';
import { SheetWorkspace } from './SheetWorkspace';

type OpenSheetProps = { initialSheet: Sheet };

export function OpenSheet({ initialSheet }: OpenSheetProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { editor, name, renameSheet, saveSheet } = useOpenSheet(initialSheet);
  const canUndo = useStore(editor.history, history => history.undo.length > 0);
  const canRedo = useStore(editor.history, history => history.redo.length > 0);
  const hasTyped = useStore(editor.draftState, state => state.isTouched);
  const [menuSheet, setMenuSheet] = useState<Sheet>();
  useEditorNavigation(editor);

  function handleShowMenu(): void {
    if (editor.closeEditor()) {
      setMenuSheet(saveSheet());
    }
  }

  const actions: IconButtonProps[] = [
    {
      icon: 'arrow-undo-outline',
      label: t('common.undo'),
      isDisabled: !canUndo && !hasTyped,
      onPress: () => editor.stepHistory('undo'),
    },
    {
      icon: 'arrow-redo-outline',
      label: t('common.redo'),
      isDisabled: !canRedo || hasTyped,
      onPress: () => editor.stepHistory('redo'),
    },
    {
      icon: 'ellipsis-horizontal',
      label: t('common.more'),
      onPress: handleShowMenu,
    },
  ];

  return (
    <Screen title={name} actions={actions}>
      <SheetEditorContext value={editor}>
        <SheetWorkspace />
      </SheetEditorContext>
      <SheetMenu
        sheet={menuSheet}
        onRename={renameSheet}
        onDeleted={goBack}
        onClosed={() => setMenuSheet(undefined)}
      />
    </Screen>
  );
}
