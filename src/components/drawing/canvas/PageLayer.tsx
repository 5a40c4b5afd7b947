import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

type PageLayerProps = { viewBox: string; children: ReactNode };

/** Fills its parent with SVG content in page coordinates. */
export function PageLayer({ viewBox, children }: PageLayerProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
