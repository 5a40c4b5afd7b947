import type { ControlGroup } from './controlGroup';

// SCAFFOLD
export const LOCATION_CONTROLS: ControlGroup[] = [];
