import { useEffect, useRef, useState } from 'react';
import { useStores } from '../../context/StoresContext';
import { memoFormSchema } from '../../domain/memo/form';
import { startLoading } from '../../storage/loader';
import { showErrorToast } from '../../utils/toast';
import { useRecordSaving } from '../extraction/useRecordSaving';
import { useRecord } from '../useRecords';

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
  const [extractedText, setExtractedText] = useState<string>();
  const [savedMemo, setSavedMemo] = useState(
    ocr.state.getState().unsavedScan?.savedMemo,
  );
  // A second tap can arrive before `savedMemo` has rendered.
  const savedMemoRef = useRef(savedMemo);
  const storedMemo = useRecord(collections.memos, savedMemo?.id);
  const { error } = memoFormSchema.shape.body.safeParse(text);
  const lengthError = error?.issues[0].message;
  const isBlank = text.trim() === '';
  const isSavedAsMemo = storedMemo !== undefined && text === savedMemo?.body;
  const hasUnsavedText = !isBlank && !isSavedAsMemo && text !== extractedText;

  useEffect(() => {
    // The memo of an earlier launch can be updated only once it has loaded.
    if (savedMemoRef.current) {
      startLoading([collections.memos]);
    }
  }, [collections]);

  useEffect(() => {
    // The memo limit keeps the value under the 2 MB that Android can read back from one key.
    if (!lengthError) {
      ocr.state.updateState({
        unsavedScan: hasUnsavedText
          ? { imagePath, text, savedMemo }
          : undefined,
      });
    }
  }, [ocr, hasUnsavedText, imagePath, lengthError, savedMemo, text]);

  return {
    text,
    isBlank,
    isSavedAsMemo,
    hasUnsavedText,
    setText,
    saveAsMemo() {
      if (lengthError) {
        showErrorToast(lengthError);
      } else {
        savedMemoRef.current = saveMemo(
          { title: '', body: text },
          savedMemoRef.current,
        );
        setSavedMemo(savedMemoRef.current);
      }
    },
    markExtracted: () => setExtractedText(text),
    discardDraft: ocr.clearUnsavedScan,
  };
}
