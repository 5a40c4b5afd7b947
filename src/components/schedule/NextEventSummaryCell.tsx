// SCAFFOLD
export function NextEventSummaryCell(): null {
  return null;
}
