import type { BrowserHandle } from '../../../src/services/browser';
import type { PageFailure, PageState } from '../../../src/types/web';
import type { GeneratedPage } from './generatePage';

type TabOptions = {
  startRequest: (url: string) => PageFailure | undefined;
  getPage: (url: string) => GeneratedPage;
  showPage: (page: GeneratedPage | undefined) => void;
  onPageChange: (changes: Partial<PageState>) => void;
};

type Tab = BrowserHandle & { openUrl: (url: string) => void };

/** A load has two steps: the response, then the rest of the page. */
const LOAD_STEP_MS = 200;

const UNRESPONSIVE_URL = 'https://slow.example/';

export function createTab(
  initialUrl: string,
  { startRequest, getPage, showPage, onPageChange }: TabOptions,
): Tab {
  let history = [initialUrl];
  let currentIndex = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function stopLoading(): void {
    clearTimeout(timeout);
    onPageChange({ progress: 1 });
  }

  function handleResponse(url: string, failure: PageFailure | undefined): void {
    if (failure) {
      showPage(undefined);
      onPageChange({ failure, progress: 1 });
      return;
    }
    const page = getPage(url);
    showPage(page);
    onPageChange({ title: page.title, progress: 0.8 });
    timeout = setTimeout(stopLoading, LOAD_STEP_MS);
  }

  function loadEntry(index: number): void {
    currentIndex = index;
    const url = history[index];
    const failure = startRequest(url);
    onPageChange({
      url,
      title: '',
      progress: 0.3,
      canGoBack: index > 0,
      canGoForward: index < history.length - 1,
      failure: undefined,
    });
    clearTimeout(timeout);
    if (url !== UNRESPONSIVE_URL) {
      timeout = setTimeout(() => handleResponse(url, failure), LOAD_STEP_MS);
    }
  }

  return {
    stopLoading,
    goBack: () => loadEntry(currentIndex - 1),
    goForward: () => loadEntry(currentIndex + 1),
    reloadPage: () => loadEntry(currentIndex),
    openUrl(url) {
      history = [...history.slice(0, currentIndex + 1), url];
      loadEntry(currentIndex + 1);
    },
  };
}
