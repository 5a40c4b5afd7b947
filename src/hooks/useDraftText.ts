import { useCallback, useState } from 'react';
import { useDraft } from './useDraft';

/** A `useState` for the text of one input, which survives a kill as in `useDraft`. */
export function useDraftText(
  draftKey: string,
): [text: string, changeText: (text: string) => void] {
  const [restoredDraft, storeDraft] = useDraft(draftKey);
  const [text, setText] = useState(String(restoredDraft.text ?? ''));
  const changeText = useCallback(
    (nextText: string) => {
      setText(nextText);
      storeDraft(nextText === '' ? {} : { text: nextText });
    },
    [storeDraft],
  );
  return [text, changeText];
}
