import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { finishExtraction, renderScannedText } from '../../support/ocr';

const JAPANESE_BODY = '会議\n明日の十時から';

function renderMemoList(body, availability = { available: true }) {
  return renderApp({
    link: '/memo',
    seedData: ({ stores }) =>
      stores.collections.memos.createRecord({ title: '', body, createdAt: 0 }),
    configureServices({ localAi }) {
      localAi.setAvailability(availability);
      jest.spyOn(localAi, 'isAvailable');
    },
  });
}

async function renderMemoMenu(body, availability) {
  const app = await renderMemoList(body, availability);
  await pressButton(new RegExp(`^${body.slice(0, 2)}`));
  await pressButton('More');
  return app;
}

function getExtractButton() {
  return screen.getByRole('button', { name: /AI extract/ });
}

test('acceptance 7: AI extract is disabled for an English memo and shows its reason', async () => {
  await renderMemoMenu('Buy milk and call the office');
  expect(getExtractButton()).toBeDisabled();
  expect(getExtractButton()).toHaveTextContent(/works only on Japanese text/);
});

test('AI extract is disabled for an English scan and shows its reason', async () => {
  await renderScannedText('Fire drill');
  expect(getExtractButton()).toBeDisabled();
  expect(screen.getByText(/works only on Japanese text/)).toBeOnTheScreen();
});

test.each([
  ['unsupportedDevice', /no built-in AI/],
  ['disabled', /Turn on Apple Intelligence/],
  ['modelNotReady', /still downloading/],
])(
  'the availability %s disables AI extract with its reason',
  async (reason, expectedText) => {
    await renderMemoMenu(JAPANESE_BODY, { available: false, reason });
    expect(getExtractButton()).toBeDisabled();
    expect(getExtractButton()).toHaveTextContent(expectedText);
  },
);

test('1,500 characters are accepted', async () => {
  await renderMemoMenu('あ'.repeat(1500));
  expect(getExtractButton()).toBeEnabled();
});

test('1,501 characters are refused with the limit', async () => {
  await renderMemoMenu('あ'.repeat(1501));
  expect(getExtractButton()).toHaveTextContent(/up to 1,500 characters/);
});

test('AI extract is enabled once the model has downloaded', async () => {
  const { services } = await renderMemoMenu(JAPANESE_BODY, {
    available: false,
    reason: 'modelNotReady',
  });
  services.localAi.setAvailability({ available: true });
  await advanceClock(10_000);
  expect(getExtractButton()).toBeEnabled();
});

test('an English memo does not run the check that downloads the model', async () => {
  const { services } = await renderMemoMenu('Buy milk');
  expect(services.localAi.isAvailable).not.toHaveBeenCalled();
});

test('extracting in the editor adds a record and keeps the source memo', async () => {
  const { stores } = await renderMemoMenu(JAPANESE_BODY);
  await pressInModal(/AI extract/);
  await finishExtraction();
  await pressInModal('Save memo');
  expect(stores.collections.memos.getRecords()).toMatchObject([
    { title: '', body: '会議\n明日の十時から' },
    { title: '会議', body: '明日の十時から' },
  ]);
});

test('the menu of the memo list also runs AI extract', async () => {
  await renderMemoList(JAPANESE_BODY);
  await applyChange(() => fireEvent(screen.getByText('会議'), 'longPress'));
  await pressInModal(/AI extract/);
  await finishExtraction();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('会議');
});
