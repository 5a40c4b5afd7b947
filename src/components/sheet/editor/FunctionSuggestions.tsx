import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  findPartialName,
  suggestFunctions,
} from '../../../domain/sheet/editing/draftFunctions';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import { Chip } from '../../common';
import { formatSignature, FunctionListSheet } from './FunctionListSheet';

export function FunctionSuggestions(): ReactElement {
  const { t } = useTranslation();
  const { draftState, chooseFunction } = useSheetEditor();
  const prefix = useStore(
    draftState,
    ({ draft }) => draft && findPartialName(draft)?.text,
  );
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Chip
        label="ƒx"
        aria-label={t('sheet.editor.functions')}
        onPress={() => setIsListOpen(true)}
      />
      <ScrollView
        key={prefix}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {suggestFunctions(prefix).map(name => (
          <Chip
            key={name}
            label={prefix ? formatSignature(name) : name}
            onPress={() => chooseFunction(name)}
          />
        ))}
      </ScrollView>
      {isListOpen && (
        <FunctionListSheet
          onChoose={chooseFunction}
          onClosed={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
