import type { ContactChannel } from '../../types/contact';
import { replaceLoneSurrogates } from '../../utils/unicode';

// A value from sync or a backup has not passed the form's validation. Percent-encoding
// keeps it from adding a parameter or a recipient.

function buildTelUrl(phone: string): string {
  const encodedPhone = encodeURIComponent(phone.replace(/[ -]/g, ''));
  return `tel:${encodedPhone.replace(/^%2B/, '+')}`;
}

function buildMailtoUrl(email: string): string {
  return `mailto:${encodeURIComponent(replaceLoneSurrogates(email)).replace('%40', '@')}`;
}

export function buildChannelUrl(
  channel: ContactChannel,
  value: string,
): string {
  return channel === 'phones' ? buildTelUrl(value) : buildMailtoUrl(value);
}
