import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createPencilKitCanvas } from '../../src/native/pen/pencilKitCanvas';
import { createNativePenCanvas } from '../../src/native/penCanvas';
import { Commands } from '../../src/native/specs/PenCanvasNativeComponent';

jest.mock('../../src/native/specs/PenCanvasNativeComponent', () => ({
  __esModule: true,
  default: 'FudebakoPenCanvas',
  Commands: { undo: jest.fn(), redo: jest.fn() },
}));

const STROKE_DATA = { format: 'pencilKit', base64: 'AA==' };

function renderCanvas(changes) {
  const { Canvas } = createPencilKitCanvas({});
  const props = {
    ref: createRef(),
    isCovered: false,
    onChange: jest.fn(),
    onHistoryChange: jest.fn(),
    onLoadError: jest.fn(),
    ...changes,
  };
  render(<Canvas {...props} />, { createNodeMock: () => 'nativeView' });
  return props;
}

test('a platform without PencilKit gets the vector canvas', () => {
  expect(createNativePenCanvas().format).toBe('vector');
});

test.each([
  [{ initialData: undefined }, { initialData: '' }],
  [{ initialData: STROKE_DATA }, { initialData: 'AA==' }],
  [{ isCovered: true }, { isToolPickerVisible: false }],
])('the props %j become the native props %j', (props, expectedProps) => {
  renderCanvas(props);
  expect(screen.root.props).toMatchObject(expectedProps);
});

test.each([
  ['drawingChange', 'onChange', { data: 'AA==' }, [STROKE_DATA]],
  [
    'historyChange',
    'onHistoryChange',
    { canUndo: true, canRedo: false, target: 1 },
    [{ canUndo: true, canRedo: false }],
  ],
  ['loadError', 'onLoadError', { message: 'invalid data' }, []],
])(
  'the native event %s calls %s',
  (eventName, propName, nativeEvent, expectedArguments) => {
    const props = renderCanvas();
    fireEvent(screen.root, eventName, { nativeEvent });
    expect(props[propName].mock.calls).toEqual([expectedArguments]);
  },
);

test.each([
  ['undoEdit', 'undo'],
  ['redoEdit', 'redo'],
])('%s sends the command %s', (methodName, commandName) => {
  renderCanvas().ref.current[methodName]();
  expect(Commands[commandName]).toHaveBeenCalledWith('nativeView');
});

test('attachPreview adds a PNG of the whole page', async () => {
  const renderThumbnail = jest.fn().mockResolvedValue('AQ==');
  const result = await createPencilKitCanvas({ renderThumbnail }).attachPreview(
    STROKE_DATA,
  );
  expect(renderThumbnail).toHaveBeenCalledWith('AA==', 600, 960, 750);
  expect(result).toEqual({ ...STROKE_DATA, previewPng: 'AQ==' });
});

test('attachPreview keeps the strokes when rendering fails', async () => {
  const renderThumbnail = jest.fn().mockRejectedValue(new Error('failed'));
  expect(
    await createPencilKitCanvas({ renderThumbnail }).attachPreview(STROKE_DATA),
  ).toEqual(STROKE_DATA);
});
