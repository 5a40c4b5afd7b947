import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import type { BackupSummary } from '../../domain/backup/summary';
import { IconBadge, ListRow, RowGroup } from '../common';

type BackupContentsProps = Pick<ComponentProps<typeof RowGroup>, 'variant'> & {
  summary: BackupSummary;
  hidesEmptyRows?: boolean;
};

const BADGE_SIZE = 32;

export function BackupContents({
  summary,
  variant,
  hidesEmptyRows,
}: BackupContentsProps): ReactElement {
  const { t } = useTranslation();
  const rows = [
    ...summary.toolCounts.map(({ toolId, recordCount }) => ({
      ...TOOLS[toolId],
      title: t(`tools.${toolId}`),
      count: recordCount,
    })),
    {
      ...TOOLS.timer,
      title: t('backup.focusLog'),
      count: summary.focusLogCount,
    },
    {
      icon: 'trash',
      accent: accents.rose,
      title: t('trash.title'),
      count: summary.trashCount,
    } as const,
  ];
  return (
    <RowGroup variant={variant}>
      {rows
        .filter(({ count }) => count > 0 || !hidesEmptyRows)
        .map(({ icon, accent, title, count }) => (
          <ListRow
            key={title}
            accessible
            leading={
              <IconBadge icon={icon} accent={accent} size={BADGE_SIZE} />
            }
            title={title}
            value={t('trash.itemCount', { count })}
          />
        ))}
      <ListRow
        accessible
        leading={
          <IconBadge icon="settings" accent={accents.slate} size={BADGE_SIZE} />
        }
        title={t('settings.title')}
        value={t('backup.included')}
      />
    </RowGroup>
  );
}
