import { Modal } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal omits the onDismiss event of iOS.
Modal.prototype.componentDidUpdate = function (previousProps) {
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};

afterEach(() => globalThis.setTimeZone());

const LIBRARY_WARNINGS = [
  // The stack navigator and react-native-modal
  /InteractionManager has been deprecated/,
  // react-native-draggable-flatlist
  /outdated JSX transform/,
  /Dependencies should only be used on the web/i,
  // react-native-webview
  /Deep imports from the 'react-native' package/,
];

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(pattern => pattern.test(message))) {
    printWarning(message, ...details);
  }
};
