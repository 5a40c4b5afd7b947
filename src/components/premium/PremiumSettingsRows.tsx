// SCAFFOLD
export function PremiumSettingsRows(): null {
  return null;
}
