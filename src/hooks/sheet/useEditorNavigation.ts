import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SheetEditor } from '../../stores/sheet/sheetEditor';
import { useSystemBack } from '../useSystemBack';

/** Narrower than the row headers, so that a drag in column A is not a swipe back. */
const BACK_SWIPE_EDGE_WIDTH = 16;

/** Android's back closes the cell editor first. Any other way of leaving commits the cell and leaves. */
export function useEditorNavigation(editor: SheetEditor): void {
  const navigation = useNavigation();
  const isEditing = useStore(
    editor.draftState,
    state => state.draft !== undefined,
  );

  useEffect(
    () =>
      navigation.setOptions({ gestureResponseDistance: BACK_SWIPE_EDGE_WIDTH }),
    [navigation],
  );

  useSystemBack(isEditing, editor.closeEditor);
  usePreventRemove(isEditing, ({ data: { action } }) => {
    if (editor.closeEditor()) {
      navigation.dispatch(action);
    }
  });
}
