import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  doubleTapButton,
  pressButton,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';

const link = '/calculator';

const KEY_LABELS = {
  '.': 'Decimal point',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '=': 'Equals',
  C: 'All clear',
};

async function pressKeys(keys) {
  for (const key of keys) {
    await pressButton(KEY_LABELS[key] ?? key);
  }
}

function getExpressions(app) {
  return app.stores.collections.calcEntries
    .getRecords()
    .map(({ expression }) => expression);
}

function seedEntries(count) {
  return ({ stores }) =>
    stores.collections.calcEntries.putRecords(
      Array.from({ length: count }, (_, at) => ({
        id: `entry${at}`,
        expression: `${at} + 40`,
        result: String(at + 40),
        at,
      })),
    );
}

test('acceptance 4: 0.1+0.2 shows 0.3 and adds one history entry', async () => {
  await renderApp({ link });
  await pressKeys('0.1+0.2=');
  expect(screen.getByRole('status')).toHaveTextContent('0.3');
  await pressButton('History');
  expect(screen.getAllByRole('button', { name: '0.1 + 0.2' })).toHaveLength(1);
});

test('division by zero shows Error', async () => {
  await renderApp({ link });
  await pressKeys('1÷0=');
  expect(screen.getByRole('status')).toHaveTextContent('Error');
});

test.each([
  ['1÷0=', []],
  ['5=', []],
  ['1+1==', ['1 + 1']],
])('%s leaves the history %j', async (keys, expectedExpressions) => {
  const app = await renderApp({ link });
  await pressKeys(keys);
  expect(getExpressions(app)).toEqual(expectedExpressions);
});

test('a result recalled after a restart has its full precision', async () => {
  const app = await renderApp({ link });
  await pressKeys('1÷3=');
  await restartApp(app, { link });
  await pressButton('History');
  await pressInModal('1 ÷ 3');
  await pressKeys('×3=');
  expect(screen.getByRole('status')).toHaveTextContent('1');
});

test('a double tap on Equals adds one history entry', async () => {
  const app = await renderApp({ link });
  await pressKeys('1+1');
  await doubleTapButton('Equals');
  expect(getExpressions(app)).toEqual(['1 + 1']);
});

test('an unfinished calculation survives a kill', async () => {
  const app = await renderApp({ link });
  await pressKeys('12+3');
  await restartApp(app, { link });
  await pressKeys('0=');
  expect(screen.getByRole('status')).toHaveTextContent('42');
});

test('a finished calculation is not restored after a kill', async () => {
  const app = await renderApp({ link });
  await pressKeys('12+3=');
  await restartApp(app, { link });
  expect(screen.getByRole('status')).toHaveTextContent('0');
});

test('a result calculated while storage is full is saved once there is space', async () => {
  const app = await renderApp({ link });
  app.services.keyValueStorage.setFault('full');
  await pressKeys('1+1=');
  app.services.keyValueStorage.setFault('none');
  await advanceClock(3000);
  expect(getExpressions(await restartApp(app, { link }))).toEqual(['1 + 1']);
});

test('the 201st entry replaces the oldest', async () => {
  const app = await renderApp({ link, seedData: seedEntries(200) });
  await pressKeys('2×2=');
  expect(getExpressions(app)).toHaveLength(200);
  expect(getExpressions(app)).not.toContain('0 + 40');
});

test('Clear history removes every entry', async () => {
  const app = await renderApp({ link, seedData: seedEntries(2) });
  await pressButton('History');
  await pressInModal('Clear history');
  expect(getExpressions(app)).toEqual([]);
});

test('Undo restores a cleared history', async () => {
  const app = await renderApp({ link, seedData: seedEntries(1) });
  await pressButton('History');
  await pressInModal('Clear history');
  await pressButton('Undo');
  expect(getExpressions(app)).toEqual(['0 + 40']);
});

test('Undo after a new calculation keeps the history at 200 entries', async () => {
  const app = await renderApp({ link, seedData: seedEntries(200) });
  await pressButton('History');
  await pressInModal('Clear history');
  await pressKeys('2×2=');
  await pressButton('Undo');
  expect(getExpressions(app)).toHaveLength(200);
});

test('Copy gives a number that other apps read', async () => {
  const app = await renderApp({ link });
  await pressKeys('−999×9');
  await pressButton('Copy');
  expect(await app.services.clipboard.getText()).toBe('-8991');
});

test('a sixteenth digit is refused with a message', async () => {
  await renderApp({ link });
  await pressKeys('1'.repeat(16));
  expect(
    screen.getByText('A number can have up to 15 digits.'),
  ).toBeOnTheScreen();
});
