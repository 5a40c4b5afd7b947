import { useEffect, useRef, useState } from 'react';
import { useStores } from '../../context/StoresContext';
import { memoFormSchema } from '../../domain/memo/form';
import { startLoading } from '../../storage/loader';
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
  discardDraft: () => void;
};

/** The editable text of one scan. It is stored while it is unsaved, so that it survives a kill. */
export function useScanDraft(
  imagePath: string,
  recognizedText: string,
): ScanDraft {
  const { collections, ocr } = useStores();
  const { saveMemo } = useRecordSaving();
  const [text, setText] = useState(recognizedText);
  const [savedText, setSavedText] = useState<string>();
  const [extractedText, setExtractedText] = useState<string>();
  const savedMemoRef = useRef(ocr.state.getState().unsavedScan?.savedMemo);
  const isBlank = text.trim() === '';
  const isSavedAsMemo = text === savedText;
  const hasUnsavedText = !isBlank && !isSavedAsMemo && text !== extractedText;

  useEffect(() => {
    // The memo of an earlier launch can be updated only once it has loaded.
    if (savedMemoRef.current) {
      startLoading([collections.memos]);
    }
  }, [collections]);

  useEffect(() => {
    ocr.state.updateState({
      unsavedScan: hasUnsavedText
        ? { imagePath, text, savedMemo: savedMemoRef.current }
        : undefined,
    });
  }, [ocr, hasUnsavedText, imagePath, text]);

  return {
    text,
    isBlank,
    isSavedAsMemo,
    hasUnsavedText,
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
    discardDraft: ocr.clearUnsavedScan,
  };
}
