import { useReducer, useRef, type RefObject } from 'react';
import type { BrowserHandle } from '../../services/browser';
import type { PageState } from '../../types/web';
import { useSystemBack } from '../useSystemBack';

type BrowserPage = {
  page: PageState;
  updatePage: (changes: Partial<PageState>) => void;
  surfaceRef: RefObject<BrowserHandle | null>;
};

function mergeChanges(page: PageState, changes: Partial<PageState>): PageState {
  return { ...page, ...changes };
}

/** Holds the state of a browser surface. Android's back goes through its history before it leaves. */
export function useBrowserPage(initialUrl: string): BrowserPage {
  const surfaceRef = useRef<BrowserHandle>(null);
  const [page, updatePage] = useReducer(mergeChanges, {
    url: initialUrl,
    title: '',
    progress: 0,
    canGoBack: false,
    canGoForward: false,
    failure: undefined,
  });

  useSystemBack(page.canGoBack, () => surfaceRef.current?.goBack());

  return { page, updatePage, surfaceRef };
}
