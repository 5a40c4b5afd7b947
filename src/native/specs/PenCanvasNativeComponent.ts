import type * as React from 'react';
import {
  codegenNativeCommands,
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native';

type DrawingChangeEvent = Readonly<{ data: string }>;
type HistoryChangeEvent = Readonly<{ canUndo: boolean; canRedo: boolean }>;
type LoadErrorEvent = Readonly<{ message: string }>;

/**
 * A PencilKit canvas with the system tool picker, for finger and Apple Pencil.
 * Mount it on iOS only. The page is white and ink keeps its colour in dark mode.
 */
interface NativeProps extends ViewProps {
  /** A base64 PencilKit drawing, or an empty string for a blank page. Read once, on mount. */
  initialData: string;
  /**
   * The page size in drawing coordinates. The page is scaled uniformly to the
   * view's width, so rotation distorts nothing. Two fingers scroll and zoom.
   */
  pageWidth: CodegenTypes.Double;
  pageHeight: CodegenTypes.Double;
  /** Set it to false while a sheet or another screen covers the canvas. On iPhone the picker covers the bottom of the screen. */
  isToolPickerVisible?: CodegenTypes.WithDefault<boolean, true>;
  /** The whole drawing as base64, after each stroke, erasure, undo and redo. Loading does not emit it. */
  onDrawingChange?: CodegenTypes.DirectEventHandler<DrawingChangeEvent>;
  /** Both values start as false. */
  onHistoryChange?: CodegenTypes.DirectEventHandler<HistoryChangeEvent>;
  /** `initialData` is unreadable. The canvas then ignores input and emits no change. */
  onLoadError?: CodegenTypes.DirectEventHandler<LoadErrorEvent>;
}

type PenCanvasComponent = HostComponent<NativeProps>;

interface NativeCommands {
  undo: (viewRef: React.ElementRef<PenCanvasComponent>) => void;
  redo: (viewRef: React.ElementRef<PenCanvasComponent>) => void;
}

export const Commands: NativeCommands = codegenNativeCommands<NativeCommands>({
  supportedCommands: ['undo', 'redo'],
});

export default codegenNativeComponent<NativeProps>('FudebakoPenCanvas', {
  excludedPlatforms: ['android'],
}) as HostComponent<NativeProps>;
