import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import type { ImageSource } from '../../types/ocr';
import { IconBadge, Text, type ButtonProps } from '../common';
import { ScanBar } from './ScanBar';
import { ScanPanes } from './ScanPanes';
import { createSourceActions } from './sourceActions';

type ScanFailureProps = {
  imagePath: string;
  status: 'noText' | 'failed';
  onRetry: () => void;
  onStartScan: (source: ImageSource) => void;
};

const STATUS_ICONS = { noText: 'scan', failed: 'alert-circle' } as const;

export function ScanFailure({
  imagePath,
  status,
  onRetry,
  onStartScan,
}: ScanFailureProps): ReactElement {
  const { t } = useTranslation();
  const sourceActions = createSourceActions(t, onStartScan);
  const retryAction: ButtonProps = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: onRetry,
  };
  return (
    <ScanPanes
      imagePath={imagePath}
      bottomBar={
        <ScanBar
          action={status === 'failed' ? retryAction : sourceActions.camera}
          secondaryAction={sourceActions.library}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.message}>
        <IconBadge
          icon={STATUS_ICONS[status]}
          accent={TOOLS.ocr.accent}
          size={56}
        />
        <Text role="heading" variant="heading" weight="bold" align="center">
          {t(`ocr.${status}Title`)}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {t(`ocr.${status}Message`)}
        </Text>
      </ScrollView>
    </ScanPanes>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
