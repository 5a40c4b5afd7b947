import type { ControlGroup } from './controlGroup';

// SCAFFOLD
export const RECOGNITION_CONTROLS: ControlGroup[] = [];
