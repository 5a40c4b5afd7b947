import type { ControlGroup } from './controlGroup';

// SCAFFOLD
export const NOTIFICATION_CONTROLS: ControlGroup[] = [];
