import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function OcrScreen(): ReactElement {
  return <Screen title="Ocr">{null}</Screen>;
}
