import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStylesHook } from '../../context/ThemeContext';
import { useSheetEditor } from '../../hooks/sheet/useSheetEditor';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { SelectionPanel } from './actions/SelectionPanel';
import { EditorBar } from './editor/EditorBar';
import { FormulaKeypad } from './editor/FormulaKeypad';
import { SheetGrid } from './grid/SheetGrid';

/** The grid above its bar. The keypad is below them in portrait and beside them in landscape. */
export function SheetWorkspace(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const inputMode = useStore(
    useSheetEditor().draftState,
    state => state.draft && state.inputMode,
  );
  const isEditing = inputMode !== undefined;
  return (
    <View
      style={[
        styles.container,
        isLandscape && styles.sideBySide,
        isEditing && { paddingBottom: bottom },
      ]}
    >
      <View style={styles.container}>
        <SheetGrid />
        {isEditing ? (
          <View style={styles.editorBar}>
            <EditorBar />
          </View>
        ) : (
          <SelectionPanel />
        )}
      </View>
      {inputMode === 'keypad' && (
        <View style={isLandscape && styles.sideKeypad}>
          <FormulaKeypad />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  editorBar: { borderTopWidth: 1, borderColor: colors.border },
  sideKeypad: { width: 320, borderLeftWidth: 1, borderColor: colors.border },
}));
