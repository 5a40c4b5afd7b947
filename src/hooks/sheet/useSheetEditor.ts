import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { CellRange } from '../../domain/formula/grid';
import type { SheetContent } from '../../domain/sheet/editing/content';
import type { SheetEditor } from '../../stores/sheet/sheetEditor';

export const SheetEditorContext = createContext<SheetEditor | undefined>(
  undefined,
);

export function useSheetEditor(): SheetEditor {
  const editor = useContext(SheetEditorContext);
  if (!editor) {
    throw new Error('useSheetEditor was called outside SheetEditorContext');
  }
  return editor;
}

export function useSelection(): CellRange {
  return useStore(useSheetEditor().selection);
}

export function useSheetContent(): SheetContent {
  return useStore(useSheetEditor().history, history => history.content);
}
