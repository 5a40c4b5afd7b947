import { useState } from 'react';
import { useStores } from '../../context/StoresContext';
import type { RecentFile } from '../../types/file';
import { useAutosave } from '../useAutosave';

/** The visible page of `file`. It is saved, so that the file reopens there. */
export function usePageNumber(
  file: RecentFile,
): [pageNumber: number, changePageNumber: (pageNumber: number) => void] {
  const { savePageNumber } = useStores().file;
  const [pageNumber, setPageNumber] = useState(file.pageNumber ?? 1);
  const { scheduleSave } = useAutosave(() =>
    savePageNumber(file.id, pageNumber),
  );

  function changePageNumber(nextPageNumber: number): void {
    setPageNumber(Math.max(nextPageNumber, 1));
    scheduleSave();
  }

  return [pageNumber, changePageNumber];
}
