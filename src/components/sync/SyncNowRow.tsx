import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { accents, spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { useCloudProvider } from '../../hooks/sync/useCloudProvider';
import { IconBadge, ListRow, ProgressBar } from '../common';

/** A shorter run ends before its counts could be read. */
const MIN_PROGRESS_RECORD_COUNT = 10;

const SKIP_REASONS = ['newerFormat', 'unavailable', 'damaged'] as const;

export function SyncNowRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sync } = useStores();
  const { providerName } = useCloudProvider();
  const { isRunning, progress, lastResult } = useStore(sync.state);
  const showsProgress =
    progress && progress.totalCount >= MIN_PROGRESS_RECORD_COUNT;

  function getSubtitle(): string {
    if (isRunning) {
      return showsProgress ? t('sync.progress', progress) : t('sync.syncing');
    }
    for (const reason of SKIP_REASONS) {
      const count = lastResult?.skippedCounts[reason];
      if (count) {
        return t(`sync.skipped.${reason}`, { count });
      }
    }
    return providerName;
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon="sync" accent={accents.sky} />}
        title={t('sync.syncNow')}
        subtitle={getSubtitle()}
        aria-busy={isRunning}
        trailing={
          isRunning ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : null
        }
        onPress={sync.requestSync}
      />
      {showsProgress && (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress.doneCount / progress.totalCount}
            accent={accents.sky}
            label={t('sync.syncing')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
