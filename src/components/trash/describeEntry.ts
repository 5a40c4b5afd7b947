import { TOOLS } from '../../constants/tools';
import { i18n } from '../../i18n';
import { checklistItemDefinition } from '../../storage/definitions/checklist';
import type { TrashEntry } from '../../storage/trash';
import type { IconName } from '../../types/icon';
import { truncateText } from '../../utils/text';

/** A body can hold a megabyte, which a text view would take seconds to lay out. */
const MAX_PREVIEW_LENGTH = 5000;

const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

type EntryDescription = {
  icon: IconName;
  accent: string;
  kind: string;
  title: string;
  preview: string;
  isReplacedVersion: boolean;
};

function truncateBody(body: string): string {
  return body.length > MAX_PREVIEW_LENGTH
    ? `${body.slice(0, MAX_PREVIEW_LENGTH).replace(SPLIT_SURROGATE_PATTERN, '')}…`
    : body;
}

export function describeEntry({
  collection: { definition },
  tombstone,
}: TrashEntry): EntryDescription {
  const { icon, accent } = TOOLS[definition.toolId];
  const { title = '', body = '' } =
    definition.summarizeRecord?.(tombstone) ?? {};
  const preview = truncateBody(body.trim());
  return {
    icon,
    accent,
    kind: i18n.t(
      definition.name === checklistItemDefinition.name
        ? 'trash.checklistItem'
        : `tools.${definition.toolId}`,
    ),
    title: title.trim() || truncateText(preview) || i18n.t('common.untitled'),
    preview,
    isReplacedVersion: tombstone.replacedRecordId !== undefined,
  };
}
