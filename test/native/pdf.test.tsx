import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PdfView } from '../../src/native/PdfView';

jest.mock('react-native-pdf', () => 'NativePdfView');

function renderView() {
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
  render(<PdfView {...props} />, { createNodeMock: () => ({ setPage }) });
  return { props, setPage };
}

test('the native view gets the file, password and page', () => {
  renderView();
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
])('%s with %p calls %s with %p', (event, values, callback, expected) => {
  const { props } = renderView();
  fireEvent(screen.root, event, ...values);
  expect(props[callback]).toHaveBeenCalledWith(expected);
});

test('showPage sends the page command', () => {
  const { props, setPage } = renderView();
  props.ref.current.showPage(7);
  expect(setPage).toHaveBeenCalledWith(7);
});
