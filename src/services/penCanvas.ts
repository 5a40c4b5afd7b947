import type { ComponentType, Ref } from 'react';
import type { StrokeData, StrokeFormat } from '../types/drawing';

export type PenCanvasHandle = { undoEdit(): void; redoEdit(): void };

export type HistoryStatus = { canUndo: boolean; canRedo: boolean };

export type PenCanvasProps = {
  ref: Ref<PenCanvasHandle>;
  /** In the canvas's `format`, or undefined for a blank page. Read once, on mount. */
  initialData: StrokeData | undefined;
  /** True while a modal or another screen covers the canvas. */
  isCovered: boolean;
  /** The whole drawing, after each stroke, erasure, undo and redo. Loading does not call it. */
  onChange: (strokeData: StrokeData) => void;
  onHistoryChange: (status: HistoryStatus) => void;
  /** `initialData` is unreadable. The canvas then never calls `onChange`. */
  onLoadError: () => void;
};

export interface PenCanvas {
  /** The only format that `Canvas` edits. */
  format: StrokeFormat;
  /** The page with its tool picker. It may suspend while its code loads. */
  Canvas: ComponentType<PenCanvasProps>;
  /** Adds what the other platform needs to show `strokeData`. Never rejects. */
  attachPreview(strokeData: StrokeData): Promise<StrokeData>;
}
