// SCAFFOLD
export function TimerAlertOverlay(): null {
  return null;
}
