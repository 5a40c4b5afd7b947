import { TOOLS } from '../../constants/tools';

export const ACCENT = TOOLS.checklist.accent;
