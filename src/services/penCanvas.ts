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
  /** The only format that this platform edits. */
  format: StrokeFormat;
  /** The system's page and tool picker. Without one, the editor uses the app's vector canvas. */
  Canvas?: ComponentType<PenCanvasProps>;
  /** Adds what the other platform needs to show `strokeData`. Never rejects. */
  attachPreview(strokeData: StrokeData): Promise<StrokeData>;
}

/** For Android. Both platforms can render the vector format, so it needs no preview. */
export function createVectorPenCanvas(): PenCanvas {
  return { format: 'vector', attachPreview: async strokeData => strokeData };
}
