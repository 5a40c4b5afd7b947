import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { blackTheme, radii } from '../../../constants/theme';
import { applyOpacity } from '../../../utils/color';

/** A translucent surface on which text has a contrast of 4.5:1, even over a white photo. */
export function OverlayPanel({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.bottomSheet,
    backgroundColor: applyOpacity(blackTheme.colors.surface, 0.76),
  },
});
