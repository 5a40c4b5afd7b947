import { pickBy } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import {
  getDurationMs,
  isValidDuration,
  parseDigits,
} from '../../domain/timer/input';
import { MAX_DURATION_MS } from '../../domain/timer/limits';
import { useDraft } from '../../hooks/useDraft';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Preset } from '../../types/timer';
import { truncateText } from '../../utils/text';
import { Button, ScrollContent, Text } from '../common';
import { DurationDisplay } from './DurationDisplay';
import { DurationKeypad } from './DurationKeypad';
import { LabelSheet } from './LabelSheet';
import { PresetChips } from './PresetChips';

type TimerEntryProps = {
  onStart: (timer: Omit<Preset, 'id'>) => void;
  /** Undefined when there is no timer to go back to. */
  onCancel?: () => void;
};

const MAX_VISIBLE_LABEL_LENGTH = 14;

export function TimerEntry({
  onStart,
  onCancel,
}: TimerEntryProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  // A second tap can arrive before the keypad has unmounted.
  const hasStartedRef = useRef(false);
  const [draft, storeDraft] = useDraft('timerEntry');
  const [digits, setDigits] = useState(String(draft.digits ?? ''));
  const [label, setLabel] = useState(String(draft.label ?? ''));
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  const durationMs = getDurationMs(parseDigits(digits));
  const fontSize = isLandscape
    ? Math.min(height / 6.5, 72)
    : Math.min(width / 6, height / 12);
  const keypad = <DurationKeypad onChangeDigits={setDigits} />;

  useEffect(() => {
    storeDraft(pickBy({ digits, label }, text => text !== ''));
  }, [digits, label, storeDraft]);

  function startTimer(timer: Omit<Preset, 'id'>): void {
    if (!hasStartedRef.current) {
      hasStartedRef.current = true;
      onStart(timer);
    }
  }

  return (
    <ScrollContent contentContainerStyle={styles.panes}>
      <View style={styles.pane}>
        <View style={styles.display}>
          <DurationDisplay digits={digits} fontSize={Math.floor(fontSize)} />
          {durationMs > MAX_DURATION_MS ? (
            <Text
              role="alert"
              variant="caption"
              color="danger"
              align="center"
              style={styles.error}
            >
              {t('timer.errors.duration')}
            </Text>
          ) : (
            <Button
              variant="link"
              icon="pricetag-outline"
              label={
                truncateText(label, MAX_VISIBLE_LABEL_LENGTH) ||
                t('timer.addLabel')
              }
              onPress={() => setIsEditingLabel(true)}
              style={styles.labelButton}
            />
          )}
        </View>
        <PresetChips
          onSelect={preset =>
            startTimer({ ...preset, label: label || preset.label })
          }
        />
        {!isLandscape && keypad}
        <View style={styles.buttons}>
          {onCancel && (
            <Button
              variant="surface"
              label={t('common.cancel')}
              onPress={onCancel}
            />
          )}
          <Button
            icon="play"
            label={t('timer.start')}
            isDisabled={!isValidDuration(durationMs)}
            onPress={() => startTimer({ label, durationMs })}
            style={styles.startButton}
          />
        </View>
      </View>
      {isLandscape && <View style={styles.pane}>{keypad}</View>}
      {isEditingLabel && (
        <LabelSheet
          initialLabel={label}
          onSubmit={values => setLabel(values.label)}
          onClosed={() => setIsEditingLabel(false)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1, justifyContent: 'center', gap: spacing.md },
  display: {
    flexGrow: 1,
    maxHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.sm },
  labelButton: { minHeight: MIN_TOUCH_SIZE },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  startButton: { flex: 1 },
});
