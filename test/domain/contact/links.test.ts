import { buildChannelUrl } from '../../../src/domain/contact/links';

test.each([
  ['phones', '03-0000-0000', 'tel:0300000000'],
  ['phones', '+81 3 0000 0000', 'tel:+81300000000'],
  ['phones', '110;ext=1#', 'tel:110%3Bext%3D1%23'],
  ['emails', 'aya+desk@example.com', 'mailto:aya%2Bdesk@example.com'],
  [
    'emails',
    'aya@example.com?bcc=ken@example.com',
    'mailto:aya@example.com%3Fbcc%3Dken%40example.com',
  ],
  ['emails', 'a%40b@example.com', 'mailto:a%2540b@example.com'],
  ['emails', 'a\ud83d@example.com', 'mailto:a%EF%BF%BD@example.com'],
])('the URL of the %s value %s is %s', (channel, value, expectedUrl) => {
  expect(buildChannelUrl(channel, value)).toBe(expectedUrl);
});
