import type { ControlGroup } from './controlGroup';

// SCAFFOLD
export const CLOUD_CONTROLS: ControlGroup[] = [];
