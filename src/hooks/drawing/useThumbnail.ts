import { useEffect, useState } from 'react';
import { useStores } from '../../context/StoresContext';
import type { Thumbnail } from '../../types/drawing';

type ThumbnailState = Thumbnail | 'loading' | 'unreadable';

/** Keeps the previous thumbnail while that of a new `strokePath` loads. */
export function useThumbnail(strokePath: string): ThumbnailState {
  const { loadThumbnail } = useStores().drawing;
  const [state, setState] = useState<ThumbnailState>('loading');
  useEffect(() => {
    let isCurrent = true;
    void loadThumbnail(strokePath).then(thumbnail => {
      if (isCurrent) {
        setState(thumbnail ?? 'unreadable');
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [loadThumbnail, strokePath]);
  return state;
}
