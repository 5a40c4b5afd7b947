import { noop } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { accents, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useExtraction } from '../../hooks/extraction/useExtraction';
import { useModal } from '../../hooks/useModal';
import type { Proposal } from '../../types/extraction';
import {
  BottomSheet,
  ButtonRow,
  IconBadge,
  Text,
  type ButtonProps,
} from '../common';

/** One of the callbacks runs after the sheet has closed. */
type ExtractionProgressSheetProps = {
  sourceText: string;
  onExtracted: (proposal: Proposal) => void;
  onCancelled: () => void;
};

const INDICATOR_SIZE = 56;

export function ExtractionProgressSheet({
  sourceText,
  onExtracted,
  onCancelled,
}: ExtractionProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const modal = useModal(noop);
  const { proposal, failure, retryExtraction } = useExtraction(sourceText);

  useEffect(() => {
    // A proposal that arrives during the closing animation must not undo Cancel.
    if (proposal && modal.isVisible) {
      modal.closeModalThen(() => onExtracted(proposal));
    }
  }, [modal, onExtracted, proposal]);

  function cancelExtraction(): void {
    modal.closeModalThen(onCancelled);
  }

  const cancelButton: ButtonProps = {
    variant: 'muted',
    label: t('common.cancel'),
    onPress: cancelExtraction,
  };
  const retryButton: ButtonProps = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: retryExtraction,
  };

  return (
    <BottomSheet
      modal={modal}
      title={t('extraction.title')}
      onRequestClose={cancelExtraction}
      footer={
        <ButtonRow
          buttons={failure ? [cancelButton, retryButton] : [cancelButton]}
        />
      }
    >
      <View aria-live="polite" style={styles.status}>
        {failure ? (
          <IconBadge
            icon="alert-circle"
            accent={accents.amber}
            size={INDICATOR_SIZE}
          />
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.primary}
            style={styles.indicator}
          />
        )}
        <Text variant="heading" weight="semibold" align="center">
          {t(failure ? 'extraction.failedTitle' : 'extraction.progress')}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {t(failure ? `extraction.failures.${failure}` : 'extraction.privacy')}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  indicator: { height: INDICATOR_SIZE },
});
