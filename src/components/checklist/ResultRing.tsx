import type { ReactElement, ReactNode } from 'react';
import {
  getProgressRatio,
  isExempt,
  type PeriodResult,
} from '../../domain/checklist';
import { Icon, ProgressRing } from '../common';
import { ACCENT } from './accent';

type ResultRingProps = {
  result: PeriodResult;
  size: number;
  /** Shown inside the ring of an unfinished period. */
  children?: ReactNode;
};

export function ResultRing({
  result,
  size,
  children,
}: ResultRingProps): ReactElement {
  function renderCenter(): ReactNode {
    if (result.status === 'complete') {
      return <Icon name="checkmark" size={size * 0.5} accent={ACCENT} />;
    }
    return isExempt(result) ? (
      <Icon name="moon" size={size * 0.38} color="textMuted" />
    ) : (
      children
    );
  }

  return (
    <ProgressRing
      progress={getProgressRatio(result)}
      accent={ACCENT}
      size={size}
    >
      {renderCenter()}
    </ProgressRing>
  );
}
