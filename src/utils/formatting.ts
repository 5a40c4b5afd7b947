import moment from 'moment';
import { i18n } from '../i18n';
import type { Strings } from '../i18n/resources';

type DateStyle = keyof Strings['common']['dateFormats'];

/** Formats epoch milliseconds or a `YYYY-MM-DD` date in the UI language. */
export function formatDate(date: number | string, style: DateStyle): string {
  return moment(date).format(i18n.t(`common.dateFormats.${style}`));
}

/** Rounds up, so that a size just past a limit never reads as equal to it. */
export function formatByteSize(sizeBytes: number): string {
  return sizeBytes < 1_000_000
    ? `${Math.ceil(sizeBytes / 1000)} KB`
    : `${Math.ceil(sizeBytes / 100_000) / 10} MB`;
}
