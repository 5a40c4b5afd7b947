import type { IconName } from '../types/icon';
import type { ToolRouteName } from '../types/navigation';
import { accents } from './theme';

type Tool = { icon: IconName; accent: string; routeName: ToolRouteName };

/** The tool registry, in the default menu order. */
export const TOOLS = {
  checklist: {
    icon: 'checkbox',
    accent: accents.emerald,
    routeName: 'ChecklistList',
  },
  sheet: { icon: 'grid', accent: accents.teal, routeName: 'SheetList' },
  timer: { icon: 'timer', accent: accents.orange, routeName: 'Timer' },
  memo: { icon: 'document-text', accent: accents.amber, routeName: 'MemoList' },
  schedule: { icon: 'calendar', accent: accents.rose, routeName: 'Schedule' },
  calculator: {
    icon: 'calculator',
    accent: accents.indigo,
    routeName: 'Calculator',
  },
  contact: { icon: 'people', accent: accents.blue, routeName: 'ContactList' },
  ocr: { icon: 'scan', accent: accents.violet, routeName: 'Ocr' },
  drawing: { icon: 'brush', accent: accents.pink, routeName: 'DrawingList' },
  qr: { icon: 'qr-code', accent: accents.slate, routeName: 'Qr' },
  web: { icon: 'globe', accent: accents.cyan, routeName: 'BookmarkList' },
  file: { icon: 'folder-open', accent: accents.sky, routeName: 'FileList' },
  map: { icon: 'location', accent: accents.green, routeName: 'MapNotes' },
  photo: { icon: 'images', accent: accents.fuchsia, routeName: 'PhotoList' },
} as const satisfies Record<string, Tool>;

export type ToolId = keyof typeof TOOLS;

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];
