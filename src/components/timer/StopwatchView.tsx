import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { STOPWATCH_ID } from '../../domain/timer/actions';
import { MAX_LAP_COUNT } from '../../domain/timer/limits';
import { canAddLap, getStopwatchStatus } from '../../domain/timer/stopwatch';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { showErrorToast, showUndoToast } from '../../utils/toast';
import { ControlRow } from './ControlRow';
import { LandscapePanes } from './LandscapePanes';
import { LapList } from './LapList';
import { StopwatchReadout } from './StopwatchReadout';

// Fractions of the window height, in portrait.
const FONT_SIZE_RATIO = 0.1;
const READOUT_PADDING_RATIO = 0.025;

export function StopwatchView(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const contentStyle = useContentStyle();
  const { dispatchAction } = useStores().timer;
  const { stopwatch } = useTimerState();
  const status = getStopwatchStatus(stopwatch);

  function handleReset(): void {
    dispatchAction({ type: 'reset', id: STOPWATCH_ID });
    showUndoToast(t('timer.laps.wasReset'), () =>
      dispatchAction({ type: 'restoreStopwatch', stopwatch }),
    );
  }

  function handleLap(): void {
    if (canAddLap(stopwatch)) {
      dispatchAction({ type: 'addLap' });
    } else {
      showErrorToast(t('timer.errors.lapLimit', { maxCount: MAX_LAP_COUNT }));
    }
  }

  const content = (
    <View style={[contentStyle, styles.content]}>
      {!isLandscape && (
        <View style={{ paddingVertical: height * READOUT_PADDING_RATIO }}>
          <StopwatchReadout
            stopwatch={stopwatch}
            maxWidth={Math.min(width, MAX_CONTENT_WIDTH) - spacing.xxl}
            maxFontSize={height * FONT_SIZE_RATIO}
          />
        </View>
      )}
      <ControlRow
        id={STOPWATCH_ID}
        status={status}
        leadingControl={{
          icon: 'refresh',
          label: t('timer.reset'),
          isDisabled: status === 'idle',
          onPress: handleReset,
        }}
        trailingControl={{
          icon: 'flag',
          label: t('timer.laps.lap'),
          isDisabled: status !== 'running',
          onPress: handleLap,
        }}
      />
      <LapList splitsMs={stopwatch.splitsMs} />
    </View>
  );
  if (!isLandscape) {
    return content;
  }
  return (
    <LandscapePanes
      sideWidth={320}
      renderDisplay={bounds => (
        <StopwatchReadout stopwatch={stopwatch} {...bounds} />
      )}
    >
      {content}
    </LandscapePanes>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
});
