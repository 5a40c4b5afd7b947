import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { MAX_RECENT_FILE_COUNT } from '../../domain/file/limits';
import { sortByOpenedAt } from '../../domain/file/recentFiles';
import { useRemoveFile } from '../../hooks/file/useRemoveFile';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useToday } from '../../hooks/useToday';
import type { RecentFile } from '../../types/file';
import { ActionSheet, SectionTitle, Text } from '../common';
import { FileCard } from './FileCard';

type RecentFileListProps = { files: readonly RecentFile[] };

export function RecentFileList({ files }: RecentFileListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle({ hasAddButton: true });
  const today = useToday();
  const removeFile = useRemoveFile();
  const [selectedFile, setSelectedFile] = useState<RecentFile>();
  return (
    <>
      <FlatList
        data={sortByOpenedAt(files)}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<SectionTitle title={t('file.recent')} />}
        ListFooterComponent={
          <Text variant="caption" color="textMuted" style={styles.footer}>
            {t('file.recentHint', { maxCount: MAX_RECENT_FILE_COUNT })}
          </Text>
        }
        renderItem={({ item }) => (
          <FileCard file={item} today={today} onShowActions={setSelectedFile} />
        )}
      />
      {selectedFile && (
        <ActionSheet
          title={selectedFile.name || t('common.untitled')}
          actions={[
            {
              icon: 'eye-outline',
              label: t('common.open'),
              onPress: () =>
                navigation.navigate('FileViewer', { fileId: selectedFile.id }),
            },
            {
              icon: 'trash-outline',
              label: t('file.remove'),
              isDestructive: true,
              onPress: () => removeFile(selectedFile),
            },
          ]}
          onClosed={() => setSelectedFile(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.xs, lineHeight: 19 },
});
