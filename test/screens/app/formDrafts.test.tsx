import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/time';
import {
  applyChange,
  enterText,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';

async function openForm(buttonName) {
  await pressButton(buttonName);
  await finishAnimations();
}

async function reopenBookmarkForm(finishEditing) {
  const app = await renderApp({ link: '/web' });
  await openForm('Add bookmark');
  await enterText('Name', 'Desk journal');
  await finishEditing?.(app);
  await restartApp(app, { link: '/web' });
  await openForm('Add bookmark');
}

test.each([
  ['/contact', 'New contact', 'Name'],
  ['/web', 'Add bookmark', 'Name'],
  ['/checklist', 'New checklist', 'Title'],
])(
  'the form of %s has its input again after a kill',
  async (link, buttonName, label) => {
    const app = await renderApp({ link });
    await openForm(buttonName);
    await enterText(label, 'Half typed');
    await restartApp(app, { link });
    await openForm(buttonName);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Half typed');
  },
);

test('closing a form with restored input asks first', async () => {
  await reopenBookmarkForm();
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarded input does not return', async () => {
  await reopenBookmarkForm(async () => {
    await pressButton('Close');
    await pressInModal('Discard');
    await finishAnimations();
  });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('saved input does not return after a kill during the closing animation', async () => {
  await reopenBookmarkForm(async () => {
    await enterText('Web address', 'example.com');
    await pressButton('Save');
  });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test.each([
  [29, 'Desk journal'],
  [31, ''],
])('after %i days the form opens with "%s"', async (dayCount, expectedName) => {
  await reopenBookmarkForm(app =>
    app.services.clock.skipTime(dayCount * DAY_MS),
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
});

test('a paste too large for one storage key leaves the earlier draft', async () => {
  await reopenBookmarkForm(() => enterText('Name', 'あ'.repeat(700_000)));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk journal');
});

describe('a link that arrives over a form with input', () => {
  beforeEach(async () => {
    const { services } = await renderApp({ link: '/web' });
    await openForm('Add bookmark');
    await enterText('Name', 'Desk journal');
    await applyChange(() => services.linking.receiveUrl('fudebako://settings'));
  });

  test('keeps the input when the user declines', async () => {
    await pressInModal('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk journal');
  });

  test('opens when the user discards the input', async () => {
    await pressInModal('Discard');
    await finishAnimations();
    expect(screen.getByText('Show seconds')).toBeOnTheScreen();
  });
});
