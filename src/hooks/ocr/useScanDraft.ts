import { useRef, useState } from 'react';
import { memoFormSchema } from '../../domain/memo/form';
import type { Memo } from '../../types/memo';
import { showErrorToast } from '../../utils/toast';
import { useRecordSaving } from '../extraction/useRecordSaving';

export type ScanDraft = {
  text: string;
  isBlank: boolean;
  isSavedAsMemo: boolean;
  /** The current text has been saved neither as a memo nor through AI extract. */
  hasUnsavedText: boolean;
  setText: (text: string) => void;
  /** A second save updates the memo of the first. */
  saveAsMemo: () => void;
  markExtracted: () => void;
};

/** The editable text of one scan. */
export function useScanDraft(recognizedText: string): ScanDraft {
  const { saveMemo } = useRecordSaving();
  const [text, setText] = useState(recognizedText);
  const [savedText, setSavedText] = useState<string>();
  const [extractedText, setExtractedText] = useState<string>();
  const savedMemoRef = useRef<Memo>(undefined);
  const isBlank = text.trim() === '';
  const isSavedAsMemo = text === savedText;

  return {
    text,
    isBlank,
    isSavedAsMemo,
    hasUnsavedText: !isBlank && !isSavedAsMemo && text !== extractedText,
    setText,
    saveAsMemo() {
      const result = memoFormSchema.safeParse({ title: '', body: text });
      if (result.success) {
        savedMemoRef.current = saveMemo(result.data, savedMemoRef.current);
        setSavedText(text);
      } else {
        showErrorToast(result.error.issues[0].message);
      }
    },
    markExtracted: () => setExtractedText(text),
  };
}
