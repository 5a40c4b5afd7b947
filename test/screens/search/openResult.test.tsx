import { fireEvent, screen } from '@testing-library/react-native';
import { addCalculatorSamples } from '../../../dev/samples/calculator';
import { addChecklistSamples } from '../../../dev/samples/checklist';
import { addContactSamples } from '../../../dev/samples/contact';
import { addDrawingSamples } from '../../../dev/samples/drawing';
import { addMapSamples } from '../../../dev/samples/map';
import { addMemoSamples } from '../../../dev/samples/memo';
import { addQrSamples } from '../../../dev/samples/qr';
import { addSheetSamples } from '../../../dev/samples/sheet';
import { addWebSamples } from '../../../dev/samples/web';
import {
  applyChange,
  enterText,
  finishAnimations,
  pressButton,
  renderApp,
} from '../../support/app';

async function addTextFile({ services, stores }) {
  const path = 'recentFiles/minutes.txt';
  await services.files.writeText(path, 'Approved');
  stores.collections.recentFiles.putRecords([
    {
      id: 'minutes',
      name: 'Minutes.txt',
      path,
      mime: 'text/plain',
      sizeBytes: 8,
      openedAt: 0,
    },
  ]);
}

async function openFirstResult(addSamples, query) {
  await renderApp({
    seedData: launch =>
      addSamples({ ...launch, language: 'en', scale: 1, nowMs: Date.now() }),
  });
  await pressButton('Search');
  await enterText('Search all tools', query);
  await applyChange(() => fireEvent.press(screen.getAllByText(query)[0]));
  await finishAnimations();
}

test.each([
  ['a checklist', 'Morning', /^Morning desk/, addChecklistSamples],
  ['a checklist item', 'pothos', 'Plants', addChecklistSamples],
  ['a spreadsheet cell', 'Notebook', /^Supplies/, addSheetSamples],
  ['a contact', 'Abigail', /^Abigail/, addContactSamples],
  ['a drawing', 'mascot', 'Shop mascot', addDrawingSamples],
  ['a bookmark', 'timetable', 'transit.example.net', addWebSamples],
  ['a file', 'Minutes', 'Minutes.txt', addTextFile],
  ['a map note', 'Soba', 'Soba lunch', addMapSamples],
])(
  '%s found by "%s" opens under the heading %s',
  async (_, query, expectedHeading, addSamples) => {
    await openFirstResult(addSamples, query);
    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  },
);

test('a memo opens in its editor', async () => {
  await openFirstResult(addMemoSamples, 'agenda');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Review agenda');
});

test('a calculation opens with its result', async () => {
  await openFirstResult(addCalculatorSamples, '8,230');
  expect(screen.getByText(/550 =$/)).toBeOnTheScreen();
});

test('a QR code opens its entry', async () => {
  await openFirstResult(addQrSamples, 'tickets');
  expect(screen.getByText('events.example.org')).toBeOnTheScreen();
});
