import { screen } from '@testing-library/react-native';
import {
  applyChange,
  chooseAction,
  enterText,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { getPage, openEditor, renderGallery } from '../../support/drawing';

test('an empty gallery offers a new note', async () => {
  await renderApp({ link: '/drawing' });
  expect(screen.getByText('No handwritten notes yet')).toBeOnTheScreen();
});

test('Rename changes the title of the card', async () => {
  await renderGallery();
  await chooseAction('More actions for Sketch', 'Rename');
  await enterText('Name', 'Floor plan');
  await pressInModal('Save');
  expect(
    screen.getByRole('button', { name: /^Floor plan,/ }),
  ).toBeOnTheScreen();
});

test('renaming a note that was purged meanwhile says so', async () => {
  const app = await renderGallery();
  await chooseAction('More actions for Sketch', 'Duplicate');
  await chooseAction('More actions for Sketch', 'Rename');
  await applyChange(() =>
    app.stores.collections.drawings.purgeRecord('sketch'),
  );
  await pressInModal('Save');
  expect(screen.getByText('This item was deleted')).toBeOnTheScreen();
});

test('Duplicate creates a note with the same strokes', async () => {
  await renderGallery();
  await chooseAction('More actions for Sketch', 'Duplicate');
  await openEditor(/^Sketch copy,/);
  expect(getPage()).toHaveAccessibleName('Page with 1 stroke');
});

test('Delete removes the card', async () => {
  await renderGallery();
  await chooseAction('More actions for Sketch', 'Delete');
  expect(screen.queryByRole('button', { name: /^Sketch,/ })).toBeNull();
});

test('Undo restores a deleted note', async () => {
  await renderGallery();
  await chooseAction('More actions for Sketch', 'Delete');
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: /^Sketch,/ })).toBeOnTheScreen();
});
