import { accents } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { parseQrLink } from '../../domain/qr/link';
import { i18n } from '../../i18n';
import type { IconName } from '../../types/icon';
import type { QrEntry } from '../../types/qr';
import { formatDate } from '../../utils/formatting';

export function getEntryBadge({ kind, content }: QrEntry): {
  icon: IconName;
  accent: string;
} {
  if (kind === 'created') {
    return { icon: 'qr-code', accent: accents.indigo };
  }
  return parseQrLink(content)
    ? { icon: 'link', accent: TOOLS.web.accent }
    : { icon: 'scan', accent: TOOLS.qr.accent };
}

export function formatEntrySubtitle({ kind, at }: QrEntry): string {
  return `${i18n.t(`qr.kinds.${kind}`)} · ${formatDate(at, 'dateTime')}`;
}
