import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef, Suspense } from 'react';
import { createNativePdf } from '../../src/native/pdf';

jest.mock(
  'react-native-pdf',
  () => props => require('react').createElement('NativePdfView', props),
);

async function renderView() {
  const { PdfView } = createNativePdf();
  const setPage = jest.fn();
  const props = {
    ref: createRef(),
    uri: 'file:///documents/a.pdf',
    password: 'secret',
    initialPageNumber: 3,
    initialScale: 1,
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onPressLink: jest.fn(),
    onFailure: jest.fn(),
  };
  await renderAsync(
    <Suspense>
      <PdfView {...props} />
    </Suspense>,
    { createNodeMock: () => ({ setPage }) },
  );
  return { props, setPage };
}

test('the native view gets the file, password and page', async () => {
  await renderView();
  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///documents/a.pdf' },
    password: 'secret',
    page: 3,
    trustAllCerts: false,
  });
});

test.each([
  ['loadComplete', [12, '/a.pdf'], 'onLoad', 12],
  ['pageChanged', [4, 12], 'onPageChange', 4],
  ['pressLink', ['https://example.com'], 'onPressLink', 'https://example.com'],
  [
    'error',
    [new Error('Password required or incorrect password.')],
    'onFailure',
    'locked',
  ],
  [
    'error',
    [new Error('Load pdf failed. path=/a.pdf')],
    'onFailure',
    'damaged',
  ],
])('%s with %p calls %s with %p', async (event, values, callback, expected) => {
  const { props } = await renderView();
  fireEvent(screen.root, event, ...values);
  expect(props[callback]).toHaveBeenCalledWith(expected);
});

test('showPage sends the page command', async () => {
  const { props, setPage } = await renderView();
  props.ref.current.showPage(7);
  expect(setPage).toHaveBeenCalledWith(7);
});

test('creating the adapter does not load the library', () => {
  const loadLibrary = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('react-native-pdf', loadLibrary);
    require('../../src/native/pdf').createNativePdf();
  });
  expect(loadLibrary).not.toHaveBeenCalled();
});
