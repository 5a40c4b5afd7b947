import { screen } from '@testing-library/react-native';
import * as outline from '../../../src/domain/drawing/outline';
import {
  buildStroke,
  buildVectorData,
  readSavedData,
} from '../../fixtures/drawing';
import {
  advanceClock,
  applyChange,
  chooseAction,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../../support/app';
import {
  beginStroke,
  closeEditor,
  dragOnPage,
  getPage,
  openEditor,
  renderEditor,
  resizePageView,
} from '../../support/drawing';

const AUTOSAVE_MS = 500;

describe('drawing', () => {
  test('a stroke has the selected tool, width and colour', async () => {
    const app = await renderEditor(buildVectorData(0));
    await pressControl('radio', 'Marker');
    await pressControl('radio', 'Thick');
    await pressControl('radio', 'Red');
    await dragOnPage();
    await advanceClock(AUTOSAVE_MS);
    expect((await readSavedData(app)).strokes).toEqual([
      {
        tool: 'marker',
        color: '#DC2626',
        width: 44,
        points: [
          [200, 50],
          [200, 150],
        ],
      },
    ]);
  });

  test('the eraser removes the stroke that it crosses', async () => {
    await renderEditor({ format: 'vector', strokes: [buildStroke()] });
    await pressControl('radio', 'Eraser');
    await dragOnPage();
    expect(getPage()).toHaveAccessibleName('Page with 0 strokes');
  });

  test('Undo removes the last stroke', async () => {
    await renderEditor();
    await dragOnPage();
    await pressButton('Undo');
    expect(getPage()).toHaveAccessibleName('Page with 1 stroke');
  });

  test('Redo restores the stroke that Undo removed', async () => {
    await renderEditor();
    await dragOnPage();
    await pressButton('Undo');
    await pressButton('Redo');
    expect(getPage()).toHaveAccessibleName('Page with 2 strokes');
  });

  test('in landscape the fit button switches between the page and its width', async () => {
    await renderEditor();
    await resizePageView({ width: 750, height: 250 });
    await pressButton('Show the whole page');
    expect(
      screen.getByRole('button', { name: 'Fit to width' }),
    ).toBeOnTheScreen();
  });

  test('a new stroke does not render the earlier ones', async () => {
    await renderEditor(buildVectorData(120));
    const getOutlinePath = jest.spyOn(outline, 'getOutlinePath');
    await dragOnPage();
    await advanceClock(AUTOSAVE_MS);
    expect(getOutlinePath).toHaveBeenCalledTimes(1);
  });
});

describe('saving', () => {
  test('a new note survives a restart', async () => {
    const app = await renderApp({ link: '/drawing' });
    await openEditor('New note');
    await dragOnPage();
    await advanceClock(AUTOSAVE_MS);
    await restartApp(app, { link: '/drawing' });
    await openEditor(/^Untitled,/);
    expect(getPage()).toHaveAccessibleName('Page with 1 stroke');
  });

  test('a save keeps the undo history', async () => {
    await renderEditor();
    await dragOnPage();
    await advanceClock(AUTOSAVE_MS);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('an untouched new note is not stored', async () => {
    const app = await renderApp({ link: '/drawing' });
    await openEditor('New note');
    await closeEditor();
    expect(app.stores.collections.drawings.versions.getRecords()).toEqual([]);
  });

  test('a stroke that rotation interrupts is saved', async () => {
    const app = await renderEditor();
    await beginStroke();
    await resizePageView({ width: 750, height: 250 });
    await advanceClock(AUTOSAVE_MS);
    expect((await readSavedData(app)).strokes).toHaveLength(2);
  });

  test('backgrounding saves at once', async () => {
    const app = await renderEditor();
    await dragOnPage();
    await setLifecycleState(app, 'background');
    expect((await readSavedData(app)).strokes).toHaveLength(2);
  });

  test('a failed write is shown until its retry succeeds', async () => {
    const app = await renderEditor();
    app.services.files.setFault('full');
    await dragOnPage();
    await closeEditor();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    app.services.files.setFault('none');
    await advanceClock(3000);
    expect(screen.queryByText(/storage is full/)).toBeNull();
  });

  test('a reopened note has the strokes that could not be written yet', async () => {
    const app = await renderEditor();
    app.services.files.setFault('full');
    await dragOnPage();
    await closeEditor();
    await openEditor();
    expect(getPage()).toHaveAccessibleName('Page with 2 strokes');
  });

  test('Duplicate is disabled while strokes cannot be written', async () => {
    const app = await renderEditor();
    app.services.files.setFault('full');
    await dragOnPage();
    await pressButton('More');
    expect(screen.getByRole('button', { name: /^Duplicate/ })).toBeDisabled();
  });

  test('Delete closes the editor', async () => {
    await renderEditor();
    await chooseAction('More', 'Delete');
    expect(screen.getByText('No handwritten notes yet')).toBeOnTheScreen();
  });
});

describe('changes from another device', () => {
  test('the editor shows new strokes', async () => {
    const { services, stores } = await renderEditor();
    const strokePath = 'drawings/remote.json';
    await services.files.writeText(
      strokePath,
      JSON.stringify(buildVectorData(3)),
    );
    await applyChange(() =>
      stores.collections.drawings.updateRecord('sketch', { strokePath }),
    );
    await resizePageView();
    expect(getPage()).toHaveAccessibleName('Page with 3 strokes');
  });

  test('Restore after a purge keeps a title that was changed in the editor', async () => {
    const { stores } = await renderEditor();
    const { drawings } = stores.collections;
    await applyChange(() => drawings.updateRecord('sketch', { title: 'Plan' }));
    await applyChange(() => drawings.purgeRecord('sketch'));
    await pressButton('Restore');
    expect(drawings.getRecord('sketch').title).toBe('Plan');
  });

  test.each(['deleteRecord', 'purgeRecord'])(
    'Restore reverts %s',
    async methodName => {
      const app = await renderEditor();
      await applyChange(() =>
        app.stores.collections.drawings[methodName]('sketch'),
      );
      await advanceClock(5000);
      await pressButton('Restore');
      await closeEditor();
      await openEditor();
      expect(getPage()).toHaveAccessibleName('Page with 1 stroke');
    },
  );
});
