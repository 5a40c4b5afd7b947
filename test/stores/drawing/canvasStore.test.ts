import { range } from 'es-toolkit';
import { createCanvasStore } from '../../../src/stores/drawing/canvasStore';
import { buildStroke } from '../../fixtures/drawing';

const TWO_STROKES = [buildStroke(), buildStroke({ points: [[200, 300]] })];

function dragInput(
  canvas,
  [start, ...points] = [
    [10, 10],
    [20, 20],
  ],
) {
  canvas.beginInput(start);
  points.forEach(canvas.extendInput);
  canvas.finishInput();
}

function getStrokes(canvas) {
  return canvas.state.getState().strokes;
}

test('each tool keeps its own colour and width', () => {
  const canvas = createCanvasStore([]);
  canvas.selectColor('red');
  canvas.selectWidth('thin');
  canvas.selectTool('marker');
  dragInput(canvas);
  expect(getStrokes(canvas)).toMatchObject([{ color: '#FACC15', width: 26 }]);
});

test('selecting a colour switches from the eraser to the last ink tool', () => {
  const canvas = createCanvasStore([]);
  canvas.selectTool('marker');
  canvas.selectTool('eraser');
  canvas.selectColor('red');
  expect(canvas.state.getState().tool).toBe('marker');
});

describe('an eraser drag across two strokes', () => {
  let canvas;

  beforeEach(() => {
    canvas = createCanvasStore(TWO_STROKES);
    canvas.selectTool('eraser');
    dragInput(canvas, [
      [200, 100],
      [200, 300],
    ]);
  });

  test('removes both', () => {
    expect(getStrokes(canvas)).toEqual([]);
  });

  test('is reverted by one undo', () => {
    canvas.undoEdit();
    expect(getStrokes(canvas)).toEqual(TWO_STROKES);
  });
});

test('cancelInput restores the erased strokes', () => {
  const canvas = createCanvasStore(TWO_STROKES);
  canvas.selectTool('eraser');
  canvas.beginInput([200, 100]);
  canvas.cancelInput();
  expect(getStrokes(canvas)).toEqual(TWO_STROKES);
});

test.each(['pen', 'eraser'])('the %s outside the page makes no edit', tool => {
  const canvas = createCanvasStore(TWO_STROKES);
  const handleEdit = jest.fn();
  canvas.subscribeToEdits(handleEdit);
  canvas.selectTool(tool);
  dragInput(canvas, [
    [-50, 10],
    [-40, 10],
  ]);
  expect(handleEdit).not.toHaveBeenCalled();
});

test('a stroke after an undo discards the redo steps', () => {
  const canvas = createCanvasStore([]);
  dragInput(canvas, [[1, 1]]);
  canvas.undoEdit();
  dragInput(canvas, [[2, 2]]);
  canvas.redoEdit();
  expect(getStrokes(canvas)).toMatchObject([{ points: [[2, 2]] }]);
});

test('undo is limited to 100 steps', () => {
  const canvas = createCanvasStore([]);
  range(103).forEach(() => dragInput(canvas));
  range(103).forEach(canvas.undoEdit);
  expect(getStrokes(canvas)).toHaveLength(3);
});
