import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileKind } from '../../domain/file/fileKind';
import { getLocalDate } from '../../domain/time/calendar';
import type { RecentFile } from '../../types/file';
import { formatByteSize, formatDate } from '../../utils/formatting';
import { RecordCard } from '../common';
import { FileThumbnail } from './FileThumbnail';

type FileCardProps = {
  file: RecentFile;
  /** `YYYY-MM-DD` */
  today: string;
  onShowActions: (file: RecentFile) => void;
};

export const FileCard = memo(function FileCardView({
  file,
  today,
  onShowActions,
}: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = getFileKind(file);
  const isOpenedToday = getLocalDate(file.openedAt) === today;
  const details = [
    t(`file.kinds.${kind}`),
    formatByteSize(file.sizeBytes),
    formatDate(file.openedAt, isOpenedToday ? 'time' : 'shortMonthDay'),
  ];
  return (
    <RecordCard
      title={file.name || t('common.untitled')}
      subtitle={details.join(' · ')}
      leading={<FileThumbnail key={file.path} kind={kind} path={file.path} />}
      onPress={() => navigation.navigate('FileViewer', { fileId: file.id })}
      onShowActions={() => onShowActions(file)}
    />
  );
});
