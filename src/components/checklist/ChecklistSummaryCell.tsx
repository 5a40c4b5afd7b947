// SCAFFOLD
export function ChecklistSummaryCell(): null {
  return null;
}
