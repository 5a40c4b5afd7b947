// SCAFFOLD
export function TimerSummaryCell(): null {
  return null;
}
