import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import type {
  ShouldStartLoadRequest,
  WebViewErrorEvent,
  WebViewNativeEvent,
  WebViewOpenWindowEvent,
  WebViewProgressEvent,
  WebViewSourceUri,
} from 'react-native-webview/lib/WebViewTypes';
import { hasWebScheme, isSameHost } from '../../domain/web/url';
import type { BrowserSurfaceProps } from '../../services/browser';
import type { PageState } from '../../types/web';
import { getPageFailure } from './pageFailure';

/** The library passes any URL outside this list to another app without asking. */
const ORIGIN_WHITELIST = ['*'];

/** The native prop is an array, and only the library's iOS component wraps a string in one. */
const DATA_DETECTOR_TYPES = ['none' as const];

/** The progress that both web views report until a response arrives. */
const INITIAL_PROGRESS = 0.1;

function renderEmptyView(): ReactElement {
  return <View />;
}

export function WebViewSurface({
  ref,
  initialUrl,
  shouldLoad,
  onPageChange,
}: BrowserSurfaceProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<WebViewSourceUri>({ uri: initialUrl });
  // Android cannot reuse a web view after its render process has gone.
  const [isDestroyed, setIsDestroyed] = useState(false);
  const pageUrlRef = useRef(initialUrl);
  const requestedUrlRef = useRef(initialUrl);
  // iOS adds no history entry for a failed load, and stays on this page.
  const pageBeforeFailureRef = useRef<WebViewNativeEvent>(undefined);

  function loadUrl(uri: string): void {
    requestedUrlRef.current = uri;
    // Only a changed source loads. Alternating the default method lets the same URI load again.
    setSource(previous => (previous.method ? { uri } : { uri, method: 'GET' }));
  }

  function reportPage({
    url,
    title,
    canGoBack,
    canGoForward,
  }: WebViewNativeEvent): void {
    if (url && !pageBeforeFailureRef.current) {
      pageUrlRef.current = url;
      onPageChange({ url, title: title ?? '', canGoBack, canGoForward });
    }
  }

  // iOS names a requested host while the previous page is still shown, which could pose as it.
  function reportPageOfSameHost(page: WebViewNativeEvent): void {
    if (isSameHost(page.url, pageUrlRef.current)) {
      reportPage(page);
    }
  }

  function handleProgress({ nativeEvent }: WebViewProgressEvent): void {
    if (nativeEvent.progress > INITIAL_PROGRESS) {
      reportPage(nativeEvent);
    }
    onPageChange({ progress: nativeEvent.progress });
  }

  function reportFailure(changes: Partial<PageState>): void {
    onPageChange({ ...changes, title: '', progress: 1 });
  }

  function clearFailure(): void {
    const previousPage = pageBeforeFailureRef.current;
    pageBeforeFailureRef.current = undefined;
    onPageChange({ failure: undefined });
    if (previousPage) {
      reportPage(previousPage);
    }
  }

  useImperativeHandle(ref, () => ({
    goBack() {
      if (!pageBeforeFailureRef.current) {
        webViewRef.current?.goBack();
      }
      clearFailure();
    },
    goForward() {
      webViewRef.current?.goForward();
      clearFailure();
    },
    reloadPage() {
      if (isDestroyed) {
        setIsDestroyed(false);
        loadUrl(pageUrlRef.current);
      } else if (pageBeforeFailureRef.current) {
        loadUrl(requestedUrlRef.current);
      } else {
        webViewRef.current?.reload();
      }
      clearFailure();
    },
    stopLoading() {
      webViewRef.current?.stopLoading();
      onPageChange({ progress: 1 });
    },
  }));

  // Android omits isTopFrame.
  function handleLoadRequest({
    url,
    navigationType,
    isTopFrame = true,
  }: ShouldStartLoadRequest): boolean {
    const isAccepted = shouldLoad({
      url,
      target: isTopFrame ? 'mainFrame' : 'subframe',
    });
    if (!isAccepted || !isTopFrame) {
      return isAccepted;
    }
    // iOS opens a tapped link to another host in that host's app. A load from source stays here.
    if (
      navigationType === 'click' &&
      hasWebScheme(url) &&
      !isSameHost(url, pageUrlRef.current)
    ) {
      loadUrl(url);
      return false;
    }
    requestedUrlRef.current = url;
    return true;
  }

  function handleOpenWindow({
    nativeEvent: { targetUrl },
  }: WebViewOpenWindowEvent): void {
    if (shouldLoad({ url: targetUrl, target: 'newWindow' })) {
      loadUrl(targetUrl);
    }
  }

  function handleError({ nativeEvent }: WebViewErrorEvent): void {
    const { url, domain, code, description } = nativeEvent;
    const failure = getPageFailure(code, description);
    // Only iOS sets domain. Its url is that of the page still shown, or empty before the first.
    if (domain && url !== requestedUrlRef.current) {
      pageBeforeFailureRef.current = nativeEvent;
      reportFailure({
        failure,
        url: requestedUrlRef.current,
        canGoBack: url !== '',
        canGoForward: false,
      });
    } else {
      reportFailure({ failure, url });
    }
  }

  // Android reports the certificate error of a tapped link as that of a subresource.
  function handleSubresourceError(event: WebViewErrorEvent): void {
    if (event.nativeEvent.url === requestedUrlRef.current) {
      handleError(event);
    }
  }

  function handleRenderProcessGone(): void {
    setIsDestroyed(true);
    reportFailure({
      failure: 'crashed',
      canGoBack: false,
      canGoForward: false,
    });
  }

  if (isDestroyed) {
    return renderEmptyView();
  }
  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      mediaCapturePermissionGrantType="deny"
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      decelerationRate="normal"
      renderLoading={renderEmptyView}
      renderError={renderEmptyView}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={handleOpenWindow}
      onNavigationStateChange={reportPageOfSameHost}
      onLoadProgress={handleProgress}
      onLoad={({ nativeEvent }) => reportPage(nativeEvent)}
      onError={handleError}
      onLoadSubResourceError={handleSubresourceError}
      onContentProcessDidTerminate={() => reportFailure({ failure: 'crashed' })}
      onRenderProcessGone={handleRenderProcessGone}
    />
  );
}
