import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDrawingEditor } from '../../hooks/drawing/useDrawingEditor';
import type { PenCanvasHandle } from '../../services/penCanvas';
import type { DrawingDraft } from '../../stores/drawing/saveQueue';
import { Banner, Screen, TopBar, type IconButtonProps } from '../common';
import { VectorCanvas } from './canvas/VectorCanvas';
import { DrawingMenu, type DrawingMenuState } from './DrawingMenu';
import { ReadOnlyPage } from './ReadOnlyPage';

type DrawingEditorProps = {
  draft: DrawingDraft;
  onOutdated: () => void;
  onLoadError: () => void;
};

export function DrawingEditor({
  draft,
  onOutdated,
  onLoadError,
}: DrawingEditorProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { Canvas = VectorCanvas, format } = useServices().penCanvas;
  const canvasRef = useRef<PenCanvasHandle>(null);
  const [initialData] = useState(draft.strokeData);
  const [history, setHistory] = useState({ canUndo: false, canRedo: false });
  const [menuState, setMenuState] = useState<DrawingMenuState>();
  const editor = useDrawingEditor(draft, onOutdated);
  const { record } = editor;
  const shownVersion = record ?? draft.baseVersion;
  const isReadOnly = initialData !== undefined && initialData.format !== format;

  const historyActions: IconButtonProps[] = [
    {
      icon: 'arrow-undo-outline',
      label: t('common.undo'),
      isDisabled: !history.canUndo,
      onPress: () => canvasRef.current?.undoEdit(),
    },
    {
      icon: 'arrow-redo-outline',
      label: t('common.redo'),
      isDisabled: !history.canRedo,
      onPress: () => canvasRef.current?.redoEdit(),
    },
  ];
  const menuAction: IconButtonProps = {
    icon: 'ellipsis-horizontal',
    label: t('common.more'),
    isDisabled: !record,
    onPress() {
      editor.flushSave();
      setMenuState(record && { step: 'actions', drawing: record });
    },
  };

  return (
    <Screen
      title={
        shownVersion
          ? shownVersion.title || t('common.untitled')
          : t('drawing.newNote')
      }
      actions={isReadOnly ? [menuAction] : [...historyActions, menuAction]}
    >
      {editor.isDeleted && isFocused && (
        <TopBar>
          <Banner
            icon="trash"
            message={t('drawing.deletedRemotely')}
            action={{
              label: t('drawing.restore'),
              onPress: editor.restoreDrawing,
            }}
          />
        </TopBar>
      )}
      {isReadOnly ? (
        <ReadOnlyPage strokeData={initialData} />
      ) : (
        <Canvas
          ref={canvasRef}
          initialData={initialData}
          isCovered={!isFocused || menuState !== undefined}
          onChange={editor.handleChange}
          onHistoryChange={setHistory}
          onLoadError={onLoadError}
        />
      )}
      {menuState && (
        <DrawingMenu
          state={menuState}
          onChangeState={setMenuState}
          onDelete={editor.deleteDrawing}
        />
      )}
    </Screen>
  );
}
