import { screen } from '@testing-library/react-native';
import { EXTRACTION_LATENCY_MS } from '../../fakes/localAi';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  restartApp,
} from '../../support/app';
import { finishExtraction, renderScanResult } from '../../support/ocr';

async function runExtraction() {
  await pressButton('AI extract');
  await finishExtraction();
}

async function extractBusinessCard(configureServices) {
  const app = await renderScanResult(configureServices);
  await runExtraction();
  return app;
}

function extractWithReply(reply) {
  return extractBusinessCard(({ localAi }) => localAi.setReply(reply));
}

describe('saving', () => {
  test('a business-card image becomes a saved contact', async () => {
    const { contacts } = await extractBusinessCard();
    await pressInModal('Save contact');
    expect(contacts.getRecords()).toMatchObject([
      {
        name: '見本 太郎',
        reading: 'みほん たろう',
        phones: ['03-0000-0000', '090-0000-1234'],
        emails: ['taro.mihon@example.com'],
        note: '見本商事株式会社\n営業部 課長\n東京都千代田区見本町1-2-3',
      },
    ]);
  });

  test('the toast opens the saved contact', async () => {
    await extractBusinessCard();
    await pressInModal('Save contact');
    await pressButton('Open');
    expect(
      screen.getByRole('button', { name: 'Call 090-0000-1234' }),
    ).toBeOnTheScreen();
  });

  test('a double tap saves one contact', async () => {
    const { contacts } = await extractBusinessCard();
    await doubleTapButton('Save contact');
    expect(contacts.getRecords()).toHaveLength(1);
  });

  test('a double tap saves one memo', async () => {
    const { memos } = await extractWithReply('{"type":"memo","title":"名刺"}');
    await doubleTapButton('Save memo');
    expect(memos.getRecords()).toHaveLength(1);
  });

  test('the contact rules apply', async () => {
    await extractWithReply('{"type":"contact","name":"見本 太郎"}');
    await pressButton('Save contact');
    expect(
      screen.getByText('Add a phone number or an e-mail address.'),
    ).toBeOnTheScreen();
  });

  test('the memo rules apply', async () => {
    await extractWithReply('{"type":"memo","title":"名刺"}');
    await enterText('Title', '');
    await pressButton('Save memo');
    expect(screen.getByText('Write something first.')).toBeOnTheScreen();
  });

  test('a title clears the error of a blank memo', async () => {
    await extractWithReply('{"type":"memo","title":"名刺"}');
    await enterText('Title', '');
    await pressButton('Save memo');
    await enterText('Title', '会議');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('a dropped phone number is reported', async () => {
    await extractWithReply(
      '{"type":"contact","name":"見本","phones":["03-0000-9999"]}',
    );
    expect(screen.getByText(/was left out/)).toBeOnTheScreen();
  });

  test('leaving the scan does not ask once its contact is saved', async () => {
    await extractBusinessCard();
    await pressInModal('Save contact');
    await pressButton('Back');
    expect(
      screen.queryByText('Discard the scanned text?'),
    ).not.toBeOnTheScreen();
  });
});

describe('switching the type', () => {
  test('a proposed contact can be saved as a memo instead', async () => {
    const { memos } = await extractBusinessCard();
    await pressControl('tab', 'Memo');
    await pressInModal('Save memo');
    expect(memos.getRecords()).toMatchObject([{ title: '見本 太郎' }]);
  });

  test('saving the memo does not save the contact', async () => {
    const { contacts } = await extractBusinessCard();
    await pressControl('tab', 'Memo');
    await pressInModal('Save memo');
    expect(contacts.getRecords()).toEqual([]);
  });

  test.each(['Name', 'Phone number 2'])(
    'an edit to %s survives switching away and back',
    async label => {
      await extractBusinessCard();
      await enterText(label, '110');
      await pressControl('tab', 'Memo');
      await pressControl('tab', 'Contact');
      expect(screen.getByLabelText(label)).toHaveDisplayValue('110');
    },
  );
});

describe('after a kill', () => {
  async function editAndRestart(tabName, label) {
    const app = await extractBusinessCard();
    await pressControl('tab', tabName);
    await enterText(label, '110');
    await restartApp(app, { link: '/ocr' });
  }

  test.each([
    ['Contact', 'Phone number 2'],
    ['Memo', 'Title'],
  ])(
    'the same text reopens at %s with the edited %s',
    async (tabName, label) => {
      await editAndRestart(tabName, label);
      await runExtraction();
      expect(screen.getByLabelText(label)).toHaveDisplayValue('110');
    },
  );

  test.each([
    ['Contact', 'Name'],
    ['Memo', 'Title'],
  ])(
    'the %s of a different text does not get the edited %s',
    async (tabName, label) => {
      await editAndRestart(tabName, label);
      await enterText('Scanned text', '見本 太郎\n総務部');
      await runExtraction();
      await pressControl('tab', tabName);
      expect(screen.getByLabelText(label)).toHaveDisplayValue('見本 太郎');
    },
  );
});

describe('cancelling', () => {
  test('Cancel closes the proposal', async () => {
    await extractBusinessCard();
    await pressInModal('Cancel');
    expect(screen.queryByText('Save contact')).not.toBeOnTheScreen();
  });

  test('Cancel saves nothing', async () => {
    const { contacts } = await extractBusinessCard();
    await pressInModal('Cancel');
    expect(contacts.getRecords()).toEqual([]);
  });

  test('Cancel asks about an edit to the other type', async () => {
    await extractBusinessCard();
    await enterText('Name', '見本 次郎');
    await pressControl('tab', 'Memo');
    await pressButton('Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a reply that arrives just after Cancel is ignored', async () => {
    await renderScanResult();
    await pressButton('AI extract');
    await advanceClock(EXTRACTION_LATENCY_MS - 1);
    await pressButton('Cancel');
    await advanceClock(1);
    await finishExtraction();
    expect(screen.queryByText('Save contact')).not.toBeOnTheScreen();
  });
});

describe('an incoming link', () => {
  test('asks once about an edited proposal', async () => {
    const { services } = await extractBusinessCard();
    await enterText('Name', '見本 次郎');
    await applyChange(() => services.linking.receiveUrl('fudebako://memo'));
    expect(screen.getAllByText('Discard')).toHaveLength(1);
  });

  test('keeps the unsaved scan', async () => {
    const { services } = await extractBusinessCard();
    await applyChange(() => services.linking.receiveUrl('fudebako://'));
    await pressButton('Scan text');
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      /見本 太郎/,
    );
  });
});

describe('failure', () => {
  test.each([
    ['an unusable reply', 'わかりません。'],
    ['a model error', new Error('failed')],
  ])('%s shows "Could not extract"', async (_, reply) => {
    await extractWithReply(reply);
    expect(screen.getByText('Could not extract')).toBeOnTheScreen();
  });

  test('the model times out after a minute', async () => {
    await extractBusinessCard(({ localAi }) => localAi.setLatency(120_000));
    await advanceClock(60_000);
    expect(screen.getByText(/^The AI took too long/)).toBeOnTheScreen();
  });

  test('the source text is kept', async () => {
    await extractWithReply('');
    await pressInModal('Cancel');
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      /見本 太郎/,
    );
  });

  test('a double tap on Try again runs the model once', async () => {
    const { services } = await extractWithReply('');
    jest.spyOn(services.localAi, 'extract');
    await doubleTapButton('Try again');
    expect(services.localAi.extract).toHaveBeenCalledTimes(1);
  });

  test('Try again runs the model again', async () => {
    const { services } = await extractWithReply('');
    services.localAi.setReply(undefined);
    await pressButton('Try again');
    await finishExtraction();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('見本 太郎');
  });
});
