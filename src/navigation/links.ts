import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { TOOL_IDS, TOOLS } from '../constants/tools';

const LINK_CONFIG = {
  screens: {
    ...Object.fromEntries(
      TOOL_IDS.map(toolId => [TOOLS[toolId].routeName, toolId]),
    ),
    Timer: ':mode(timer|focus|stopwatch)',
    ChecklistDetail: 'checklist/:checklistId',
    Desk: 'desk',
    Settings: 'settings',
  },
};

/**
 * The routes that `url` opens above the menu: none for an unknown path. The query is
 * dropped, so that a link cannot pass parameters to a screen.
 */
export function getLinkedRoutes(url: string): InitialState['routes'] {
  const path = /^fudebako:\/*([\w/-]*)(?:[?#]|$)/i.exec(url)?.[1] ?? '';
  return getStateFromPath(path.toLowerCase(), LINK_CONFIG)?.routes ?? [];
}
