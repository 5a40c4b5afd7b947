import { uniq } from 'es-toolkit';
import type { ContactChannel } from '../../types/contact';
import type { Proposal } from '../../types/extraction';
import { normalizeEmail, normalizePhone } from '../contact/normalization';
import { isBlankMemo } from '../memo/text';
import {
  containsEmail,
  containsPhone,
  findEmails,
  findPhones,
  removeUngroundedValues,
} from './channels';
import { parseReply, type ContactReply, type MemoReply } from './reply';

function normalizeChannels(
  phones: string[],
  emails: string[],
): Record<ContactChannel, string[]> {
  return {
    phones: uniq(phones.map(normalizePhone)),
    emails: uniq(emails.map(normalizeEmail)),
  };
}

function createContactProposal(
  reply: ContactReply,
  sourceText: string,
): Proposal | undefined {
  const { name, reading } = reply;
  const phones = reply.phones.filter(phone => containsPhone(sourceText, phone));
  const emails = reply.emails.filter(email => containsEmail(sourceText, email));
  const note = removeUngroundedValues(reply.note, sourceText);
  if (name === '' && phones.length === 0 && emails.length === 0) {
    return undefined;
  }
  return {
    type: 'contact',
    contact: { name, reading, note, ...normalizeChannels(phones, emails) },
    memo: { title: name, body: sourceText },
    hasDroppedValues:
      phones.length < reply.phones.length ||
      emails.length < reply.emails.length ||
      note !== reply.note,
  };
}

function createMemoProposal(
  reply: MemoReply,
  sourceText: string,
): Proposal | undefined {
  const title = removeUngroundedValues(reply.title, sourceText);
  const body = removeUngroundedValues(reply.body, sourceText);
  if (isBlankMemo({ title, body })) {
    return undefined;
  }
  return {
    type: 'memo',
    contact: {
      name: '',
      reading: '',
      note: sourceText,
      ...normalizeChannels(findPhones(sourceText), findEmails(sourceText)),
    },
    memo: { title, body },
    hasDroppedValues: title !== reply.title || body !== reply.body,
  };
}

/**
 * Validates the model's reply, and drops each phone number and e-mail address that is
 * not in `sourceText`. Returns undefined when the reply is unusable.
 */
export function parseProposal(
  replyText: string,
  sourceText: string,
): Proposal | undefined {
  const reply = parseReply(replyText);
  if (!reply) {
    return undefined;
  }
  return reply.type === 'contact'
    ? createContactProposal(reply, sourceText)
    : createMemoProposal(reply, sourceText);
}
