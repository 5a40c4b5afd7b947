import moment from 'moment';
import { MAX_TITLE_LENGTH } from '../constants/limits';
import { i18n } from '../i18n';
import type { Strings } from '../i18n/resources';
import { truncateText } from './text';

type DateStyle = keyof Strings['common']['dateFormats'];

/** Enough for an ellipsis and the suffix of `common.copyTitle`. */
const COPY_SUFFIX_LENGTH = 10;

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

/** The title of a duplicate, within `MAX_TITLE_LENGTH`. */
export function formatCopyTitle(title: string): string {
  return i18n.t('common.copyTitle', {
    title: truncateText(title, MAX_TITLE_LENGTH - COPY_SUFFIX_LENGTH),
  });
}
