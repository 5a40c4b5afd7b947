import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { eraseStrokes } from '../../domain/drawing/eraser';
import { isOnPage } from '../../domain/drawing/page';
import {
  INK_COLORS,
  TOOL_WIDTHS,
  type CanvasTool,
  type InkColorName,
  type WidthName,
} from '../../domain/drawing/tools';
import type { HistoryStatus, PenCanvasHandle } from '../../services/penCanvas';
import type { Brush, Point, Stroke } from '../../types/drawing';
import { createEmitter, type Subscribe } from '../../utils/emitter';

const MAX_UNDO_COUNT = 100;

type CanvasState = {
  strokes: Stroke[];
  /** The stroke under the finger. */
  activeStroke?: Stroke;
  /** The eraser under the finger. */
  activeEraser?: { center: Point; width: number };
  tool: CanvasTool;
  /** The last selected tool other than the eraser. */
  inkTool: Brush['tool'];
  widthNames: Record<CanvasTool, WidthName>;
  colorNames: Record<Brush['tool'], InkColorName>;
};

type CanvasEdit = HistoryStatus & { strokes: Stroke[] };

/** The strokes, undo history and tool selection of one vector canvas. */
export interface CanvasStore extends PenCanvasHandle {
  state: StoreApi<CanvasState>;
  /** Fires after each finished stroke or erasure, undo and redo. */
  subscribeToEdits: Subscribe<CanvasEdit>;
  selectTool(tool: CanvasTool): void;
  selectWidth(widthName: WidthName): void;
  /** Also switches from the eraser back to `inkTool`. */
  selectColor(colorName: InkColorName): void;
  beginInput(point: Point): void;
  extendInput(point: Point): void;
  finishInput(): void;
  /** Reverts everything since `beginInput`. */
  cancelInput(): void;
}

export function createCanvasStore(initialStrokes: Stroke[]): CanvasStore {
  const state = createStore<CanvasState>(() => ({
    strokes: initialStrokes,
    tool: 'pen',
    inkTool: 'pen',
    widthNames: { pen: 'medium', marker: 'medium', eraser: 'medium' },
    colorNames: { pen: 'black', marker: 'yellow' },
  }));
  const editEmitter = createEmitter<CanvasEdit>();
  let history = [initialStrokes];
  let historyIndex = 0;

  function resetInput(): void {
    state.setState({
      strokes: history[historyIndex],
      activeStroke: undefined,
      activeEraser: undefined,
    });
  }

  function setHistoryIndex(index: number): void {
    if (index < 0 || index >= history.length) {
      return;
    }
    historyIndex = index;
    resetInput();
    editEmitter.emit({
      strokes: history[index],
      canUndo: index > 0,
      canRedo: index < history.length - 1,
    });
  }

  function moveEraser(start: Point, end: Point, width: number): void {
    state.setState(({ strokes }) => ({
      strokes: eraseStrokes(strokes, start, end, width),
      activeEraser: { center: end, width },
    }));
  }

  function beginInput(point: Point): void {
    const { tool, widthNames, colorNames } = state.getState();
    const width = TOOL_WIDTHS[tool][widthNames[tool]];
    if (tool === 'eraser') {
      moveEraser(point, point, width);
    } else {
      const color = INK_COLORS[colorNames[tool]];
      state.setState({ activeStroke: { tool, color, width, points: [point] } });
    }
  }

  function extendInput(point: Point): void {
    const { activeStroke, activeEraser } = state.getState();
    if (activeEraser) {
      moveEraser(activeEraser.center, point, activeEraser.width);
    } else if (activeStroke && !isEqual(activeStroke.points.at(-1), point)) {
      state.setState({
        activeStroke: {
          ...activeStroke,
          points: [...activeStroke.points, point],
        },
      });
    }
  }

  function finishInput(): void {
    const { strokes, activeStroke } = state.getState();
    const nextStrokes = activeStroke?.points.some(isOnPage)
      ? [...strokes, activeStroke]
      : strokes;
    if (nextStrokes === history[historyIndex]) {
      resetInput();
      return;
    }
    history = [
      ...history.slice(0, historyIndex + 1).slice(-MAX_UNDO_COUNT),
      nextStrokes,
    ];
    setHistoryIndex(history.length - 1);
  }

  return {
    state,
    beginInput,
    extendInput,
    finishInput,
    cancelInput: resetInput,
    subscribeToEdits: editEmitter.subscribe,
    undoEdit: () => setHistoryIndex(historyIndex - 1),
    redoEdit: () => setHistoryIndex(historyIndex + 1),
    selectTool: tool =>
      state.setState(tool === 'eraser' ? { tool } : { tool, inkTool: tool }),
    selectWidth: widthName =>
      state.setState(({ tool, widthNames }) => ({
        widthNames: { ...widthNames, [tool]: widthName },
      })),
    selectColor: colorName =>
      state.setState(({ inkTool, colorNames }) => ({
        tool: inkTool,
        colorNames: { ...colorNames, [inkTool]: colorName },
      })),
  };
}
