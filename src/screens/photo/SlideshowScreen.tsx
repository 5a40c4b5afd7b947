import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function SlideshowScreen(): ReactElement {
  return <Screen title="Slideshow">{null}</Screen>;
}
