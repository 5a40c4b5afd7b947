import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { WebView } from 'react-native-webview';
import { createNativeBrowser } from '../../src/native/browser';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const HOME_URL = 'https://example.com/';
const NEXT_URL = 'https://example.com/next';
const OTHER_HOST_URL = 'https://example.org/';
const HOME_PAGE = {
  url: HOME_URL,
  title: 'Home',
  canGoBack: false,
  canGoForward: false,
};
const IOS_ERROR = { domain: 'NSURLErrorDomain', code: -1009, description: '' };

function getProps() {
  return WebView.mock.lastCall[0];
}

function emitEvent(propName, nativeEvent) {
  act(() => getProps()[propName]({ nativeEvent }));
}

function requestLoad(request) {
  let isAllowed;
  act(() => {
    isAllowed = getProps().onShouldStartLoadWithRequest(request);
  });
  return isAllowed;
}

function renderSurface({ isAccepted = true } = {}) {
  const webView = {
    goBack: jest.fn(),
    goForward: jest.fn(),
    reload: jest.fn(),
    stopLoading: jest.fn(),
  };
  WebView.mockImplementation(function MockWebView(props) {
    useImperativeHandle(props.ref, () => webView);
    return null;
  });
  const { Surface } = createNativeBrowser();
  const ref = createRef();
  const page = {};
  const shouldLoad = jest.fn(() => isAccepted);
  render(
    <Surface
      ref={ref}
      initialUrl={HOME_URL}
      shouldLoad={shouldLoad}
      onPageChange={changes => Object.assign(page, changes)}
    />,
  );
  return {
    webView,
    page,
    shouldLoad,
    runCommand: name => act(() => ref.current[name]()),
  };
}

test('a page is denied the camera and the microphone', () => {
  renderSurface();
  expect(getProps().mediaCapturePermissionGrantType).toBe('deny');
});

test('dataDetectorTypes is an array, as Android requires', () => {
  renderSurface();
  expect(getProps().dataDetectorTypes).toEqual(['none']);
});

test('every origin is whitelisted, so that the library opens no app itself', () => {
  renderSurface();
  expect(getProps().originWhitelist).toEqual(['*']);
});

test.each([
  ['goBack', 'goBack'],
  ['goForward', 'goForward'],
  ['reloadPage', 'reload'],
  ['stopLoading', 'stopLoading'],
])('%s calls the web view’s %s', (command, method) => {
  const { webView, runCommand } = renderSurface();
  runCommand(command);
  expect(webView[method]).toHaveBeenCalledTimes(1);
});

test('a progress event reports the page', () => {
  const { page } = renderSurface();
  emitEvent('onLoadProgress', { ...HOME_PAGE, progress: 0.4 });
  expect(page).toEqual({ ...HOME_PAGE, progress: 0.4 });
});

test.each([
  [0.1, HOME_URL],
  [0.3, OTHER_HOST_URL],
])(
  'a load of another host at progress %d reports %s',
  (progress, expectedUrl) => {
    const { page } = renderSurface();
    const requestedPage = { ...HOME_PAGE, url: OTHER_HOST_URL };
    emitEvent('onLoad', HOME_PAGE);
    act(() => getProps().onNavigationStateChange(requestedPage));
    emitEvent('onLoadProgress', { ...requestedPage, progress });
    expect(page.url).toBe(expectedUrl);
  },
);

describe('requests', () => {
  test.each([
    [true, 'mainFrame'],
    [undefined, 'mainFrame'],
    [false, 'subframe'],
  ])('isTopFrame %s is a %s request', (isTopFrame, target) => {
    const { shouldLoad } = renderSurface();
    requestLoad({ url: NEXT_URL, isTopFrame });
    expect(shouldLoad).toHaveBeenCalledWith({ url: NEXT_URL, target });
  });

  test.each([true, false])(
    'the decision %s reaches the web view',
    isAccepted => {
      renderSurface({ isAccepted });
      expect(requestLoad({ url: NEXT_URL, navigationType: 'click' })).toBe(
        isAccepted,
      );
    },
  );

  test('a tapped link to another host loads from source, not as a universal link', () => {
    renderSurface();
    expect(requestLoad({ url: OTHER_HOST_URL, navigationType: 'click' })).toBe(
      false,
    );
    expect(getProps().source.uri).toBe(OTHER_HOST_URL);
  });

  test.each([
    [true, NEXT_URL],
    [false, HOME_URL],
  ])(
    'a new window with the decision %s leaves the source at %s',
    (isAccepted, expectedUrl) => {
      renderSurface({ isAccepted });
      emitEvent('onOpenWindow', { targetUrl: NEXT_URL });
      expect(getProps().source.uri).toBe(expectedUrl);
    },
  );

  test('opening the same window twice changes the source twice', () => {
    renderSurface();
    emitEvent('onOpenWindow', { targetUrl: NEXT_URL });
    const firstSource = getProps().source;
    emitEvent('onOpenWindow', { targetUrl: NEXT_URL });
    expect(getProps().source).not.toEqual(firstSource);
  });
});

describe('failures', () => {
  test.each([
    [-1009, '', 'offline'],
    [-2, 'net::ERR_INTERNET_DISCONNECTED', 'offline'],
    [-2, 'net::ERR_NAME_NOT_RESOLVED', 'unreachable'],
    [-1003, '', 'unreachable'],
    [-1001, '', 'timeout'],
    [-8, 'net::ERR_TIMED_OUT', 'timeout'],
    [-1202, '', 'insecure'],
    [1, 'SSL error: The certificate has expired', 'insecure'],
  ])('code %d with %j is %s', (code, description, expectedFailure) => {
    const { page } = renderSurface();
    emitEvent('onError', { url: HOME_URL, code, description });
    expect(page.failure).toBe(expectedFailure);
  });

  test.each([
    [NEXT_URL, 'insecure'],
    ['https://example.com/logo.png', undefined],
  ])(
    'a subresource certificate error for %s gives the failure %s',
    (url, expectedFailure) => {
      const { page } = renderSurface();
      requestLoad({ url: NEXT_URL });
      emitEvent('onLoadSubResourceError', {
        url,
        code: 2,
        description: 'SSL error: Hostname mismatch',
      });
      expect(page.failure).toBe(expectedFailure);
    },
  );

  test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    '%s is a crash',
    propName => {
      const { page } = renderSurface();
      emitEvent(propName, {});
      expect(page.failure).toBe('crashed');
    },
  );

  test('a retry after Android’s render process has gone opens the page in a new web view', () => {
    const { webView, runCommand } = renderSurface();
    emitEvent('onLoadProgress', { url: NEXT_URL, progress: 1 });
    emitEvent('onRenderProcessGone', {});
    runCommand('reloadPage');
    expect(getProps().source.uri).toBe(NEXT_URL);
    expect(webView.reload).not.toHaveBeenCalled();
  });

  test('a failed first load on iOS has no previous page', () => {
    const { page } = renderSurface();
    emitEvent('onError', { ...IOS_ERROR, url: '' });
    expect(page).toMatchObject({ url: HOME_URL, canGoBack: false });
  });
});

describe('a failed link on iOS', () => {
  function renderFailedLink() {
    const surface = renderSurface();
    requestLoad({ url: NEXT_URL, isTopFrame: true });
    emitEvent('onError', { ...HOME_PAGE, ...IOS_ERROR });
    return surface;
  }

  test('is reported as a history entry of its own', () => {
    const { page } = renderFailedLink();
    expect(page).toMatchObject({
      url: NEXT_URL,
      failure: 'offline',
      canGoBack: true,
    });
  });

  test('is the URL that a retry loads', () => {
    renderFailedLink().runCommand('reloadPage');
    expect(getProps().source.uri).toBe(NEXT_URL);
  });

  test('goes back to the page that is still shown', () => {
    const { page, webView, runCommand } = renderFailedLink();
    runCommand('goBack');
    expect(page).toMatchObject({ ...HOME_PAGE, failure: undefined });
    expect(webView.goBack).not.toHaveBeenCalled();
  });
});
