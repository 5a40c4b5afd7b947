import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { ScrollContent } from '../common';
import { CountdownReadout, type ReadoutContent } from './CountdownReadout';
import { CountdownRing } from './CountdownRing';
import { LandscapePanes } from './LandscapePanes';

type CountdownLayoutProps = ReadoutContent & {
  accent: string;
  controls: ReactNode;
  footer: ReactNode;
};

/** Leaves room for the controls below the ring, in a window of any size. */
function getRingSize(width: number, height: number): number {
  return Math.round(clamp(Math.min(width * 0.74, height * 0.38), 200, 440));
}

/** One countdown with its controls: in the large ring in portrait, as large digits in landscape. */
export function CountdownLayout({
  accent,
  controls,
  footer,
  ...content
}: CountdownLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  if (useIsLandscape()) {
    return (
      <LandscapePanes
        sideWidth={280}
        renderDisplay={bounds => <CountdownReadout {...content} {...bounds} />}
      >
        <ScrollContent contentContainerStyle={styles.content}>
          {controls}
          {footer}
        </ScrollContent>
      </LandscapePanes>
    );
  }
  const ringSize = getRingSize(width, height);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.main}>
        <CountdownRing
          countdown={content.countdown}
          accent={accent}
          size={ringSize}
          strokeWidth={ringSize / 24}
        >
          <CountdownReadout
            {...content}
            maxWidth={ringSize * 0.82}
            maxFontSize={ringSize / 4}
          />
        </CountdownRing>
        {controls}
      </View>
      {footer}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
  main: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
});
