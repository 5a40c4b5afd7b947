import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { lightTheme, radii, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { ScrollContent, Text } from '../common';
import { PremiumIllustration } from './PremiumIllustration';

type HeroLayoutProps = {
  headline: string;
  tagline: string;
  /** The bar then covers the bottom safe area. */
  hasBottomBar?: boolean;
  children: ReactNode;
};

const MIN_LARGE_HEADLINE_HEIGHT = 700;

/** An illustrated card that takes the spare height, with `children` below it, or beside it in landscape. */
export function HeroLayout({
  headline,
  tagline,
  hasBottomBar,
  children,
}: HeroLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollContent
      contentContainerStyle={[
        isLandscape && styles.centered,
        hasBottomBar && styles.aboveBottomBar,
      ]}
    >
      <View
        style={
          isLandscape
            ? [styles.sideBySide, { minHeight: height / 2 }]
            : styles.stacked
        }
      >
        <View
          style={[
            styles.hero,
            isLandscape
              ? styles.heroColumn
              : { maxHeight: (height / 2) * Math.max(1, fontScale) },
          ]}
        >
          <View aria-hidden style={styles.illustration}>
            <View style={StyleSheet.absoluteFill}>
              <PremiumIllustration />
            </View>
          </View>
          <Text
            role="heading"
            variant={height >= MIN_LARGE_HEADLINE_HEIGHT ? 'display' : 'title'}
            weight="bold"
            align="center"
            style={styles.heroText}
          >
            {headline}
          </Text>
          <Text variant="label" align="center" style={styles.heroText}>
            {tagline}
          </Text>
        </View>
        <View style={isLandscape && styles.detailColumn}>{children}</View>
      </View>
    </ScrollContent>
  );
}

// The card keeps the indigo of the app icon in both themes.
const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  aboveBottomBar: { paddingBottom: spacing.lg },
  stacked: { flexGrow: 1, gap: spacing.md },
  sideBySide: { flexDirection: 'row', gap: spacing.md },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.bottomSheet,
    backgroundColor: lightTheme.colors.primary,
  },
  heroColumn: { flexBasis: 0 },
  detailColumn: { flex: 1.5, justifyContent: 'center' },
  illustration: { flexGrow: 1, minHeight: 110, marginBottom: spacing.xs },
  heroText: { color: lightTheme.colors.onPrimary },
});
