import type { ControlGroup } from './controlGroup';

// SCAFFOLD
export const BILLING_CONTROLS: ControlGroup[] = [];
