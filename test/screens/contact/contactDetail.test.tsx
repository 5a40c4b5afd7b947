import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  applyChange,
  finishAnimations,
  pressButton,
  pressInModal,
} from '../../support/app';
import { renderContactDetail } from '../../support/contact';

test('the note is shown', async () => {
  await renderContactDetail();
  expect(screen.getByText('Print buyer')).toBeOnTheScreen();
});

test.each([
  ['Call 090-0000-1234', 'tel:09000001234'],
  ['Mail aya@example.com', 'mailto:aya@example.com'],
  ['Mail', 'mailto:aya@example.com'],
])('the button %j opens %s', async (label, expectedUrl) => {
  const { services } = await renderContactDetail();
  await pressButton(label);
  expect(services.linking.openedUrls).toEqual([expectedUrl]);
});

test('Call dials the number chosen from several', async () => {
  const { services } = await renderContactDetail();
  await pressButton('Call');
  await finishAnimations();
  const sheet = within(screen.UNSAFE_getByType(Modal));
  await applyChange(() => fireEvent.press(sheet.getByText('090-0000-1234')));
  await finishAnimations();
  expect(services.linking.openedUrls).toEqual(['tel:09000001234']);
});

test('Call is disabled without a phone number', async () => {
  await renderContactDetail({ phones: [] });
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test.each([
  ['tel', 'Call 03-0000-0000', 'This device cannot make calls.'],
  ['mailto', 'Mail', 'This device has no mail app.'],
])('a device without a %s app says so', async (scheme, label, expectedText) => {
  const { services } = await renderContactDetail();
  services.linking.unsupportedSchemes.add(scheme);
  await pressButton(label);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a number can be copied', async () => {
  const { services } = await renderContactDetail();
  await pressButton('Copy 03-0000-0000');
  expect(await services.clipboard.getText()).toBe('03-0000-0000');
});

test('Share sends the contact as text', async () => {
  const { services } = await renderContactDetail();
  await pressButton('More');
  await pressInModal('Share');
  expect(services.sharing.sharedTexts).toEqual([
    'Aya Shaw\n03-0000-0000\n090-0000-1234\naya@example.com\nPrint buyer',
  ]);
});

test('Delete returns to the list without the contact', async () => {
  await renderContactDetail();
  await pressButton('More');
  await pressInModal('Delete');
  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('a deletion from another device is reported', async () => {
  const { contacts } = await renderContactDetail();
  await applyChange(() => contacts.deleteRecord('aya'));
  expect(screen.getByText('This item was deleted')).toBeOnTheScreen();
});
