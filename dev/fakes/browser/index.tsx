import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { useLocale } from '../../../src/hooks/useLocale';
import type {
  Browser,
  BrowserSurfaceProps,
} from '../../../src/services/browser';
import type { LoadRequest, PageFailure } from '../../../src/types/web';
import { createEmitter } from '../../../src/utils/emitter';
import { generatePage, type GeneratedPage } from './generatePage';
import { GeneratedPageView } from './GeneratedPageView';
import { createTab } from './tab';

export interface FakeBrowser extends Browser {
  /** Every URL that started to load, reloads included. */
  loadedUrls: string[];
  /** Makes every later load fail. A host under `.invalid` always does. */
  setFailure(failure: PageFailure | undefined): void;
  /** Navigates as a script on the open page would. */
  requestLoad(request: LoadRequest): void;
}

/** Generates a page for any URL, and contacts no host. */
export function createFakeBrowser(): FakeBrowser {
  const requests = createEmitter<LoadRequest>();
  const loadedUrls: string[] = [];
  let forcedFailure: PageFailure | undefined;

  function startRequest(url: string): PageFailure | undefined {
    loadedUrls.push(url);
    const isReachable = !new URL(url).hostname.endsWith('.invalid');
    return forcedFailure ?? (isReachable ? undefined : 'unreachable');
  }

  function Surface({
    ref,
    initialUrl,
    shouldLoad,
    onPageChange,
  }: BrowserSurfaceProps): ReactElement {
    const { language } = useLocale();
    const [page, setPage] = useState<GeneratedPage>();
    const [tab] = useState(() =>
      createTab(initialUrl, {
        startRequest,
        getPage: url => generatePage(url, language),
        showPage: setPage,
        onPageChange,
      }),
    );

    function handleRequest(request: LoadRequest): void {
      if (shouldLoad(request) && request.target !== 'subframe') {
        tab.openUrl(request.url);
      }
    }

    useImperativeHandle(ref, () => tab);
    useEffect(() => requests.subscribe(handleRequest));
    useEffect(() => {
      tab.reloadPage();
      return tab.stopLoading;
    }, [tab]);

    return (
      <GeneratedPageView
        page={page}
        onPressLink={url => handleRequest({ url, target: 'mainFrame' })}
      />
    );
  }

  return {
    Surface,
    loadedUrls,
    requestLoad: requests.emit,
    setFailure(failure) {
      forcedFailure = failure;
    },
  };
}
