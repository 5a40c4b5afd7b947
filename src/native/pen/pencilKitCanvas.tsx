import {
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../domain/drawing/page';
import type { PenCanvas, PenCanvasProps } from '../../services/penCanvas';
import type { Spec } from '../specs/NativePenThumbnail';
import NativePenCanvas, { Commands } from '../specs/PenCanvasNativeComponent';

const PREVIEW_WIDTH_PX = 750;

function PencilKitCanvas({
  ref,
  initialData,
  isCovered,
  onChange,
  onHistoryChange,
  onLoadError,
}: PenCanvasProps): ReactElement {
  const viewRef = useRef<ComponentRef<typeof NativePenCanvas>>(null);
  useImperativeHandle(ref, () => ({
    undoEdit: () => viewRef.current && Commands.undo(viewRef.current),
    redoEdit: () => viewRef.current && Commands.redo(viewRef.current),
  }));
  return (
    <NativePenCanvas
      ref={viewRef}
      initialData={
        initialData?.format === 'pencilKit' ? initialData.base64 : ''
      }
      pageWidth={PAGE_WIDTH}
      pageHeight={PAGE_HEIGHT}
      isToolPickerVisible={!isCovered}
      onDrawingChange={({ nativeEvent }) =>
        onChange({ format: 'pencilKit', base64: nativeEvent.data })
      }
      onHistoryChange={({ nativeEvent: { canUndo, canRedo } }) =>
        onHistoryChange({ canUndo, canRedo })
      }
      onLoadError={() => onLoadError()}
      style={styles.canvas}
    />
  );
}

export function createPencilKitCanvas(thumbnailModule: Spec): PenCanvas {
  return {
    format: 'pencilKit',
    Canvas: PencilKitCanvas,
    async attachPreview(strokeData) {
      if (strokeData.format !== 'pencilKit') {
        return strokeData;
      }
      const previewPng = await thumbnailModule
        .renderThumbnail(
          strokeData.base64,
          PAGE_WIDTH,
          PAGE_HEIGHT,
          PREVIEW_WIDTH_PX,
        )
        // The strokes must be saved even when their preview cannot be rendered.
        .catch(() => undefined);
      return { ...strokeData, previewPng };
    },
  };
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
