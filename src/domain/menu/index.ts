import { difference, isEqual, xor } from 'es-toolkit';
import { TOOL_IDS, type ToolId } from '../../constants/tools';
import type { Settings } from '../../types/settings';

/** Unknown ids in `menuOrder` are dropped, and tools missing from it come last. */
export function getOrderedToolIds(menuOrder: readonly string[]): ToolId[] {
  const savedIds = menuOrder.flatMap(savedId =>
    TOOL_IDS.filter(id => id === savedId),
  );
  return [...new Set([...savedIds, ...TOOL_IDS])];
}

/** The saved layout applies only with premium. */
export function getVisibleToolIds({
  premium,
  menuOrder,
  hiddenTools,
}: Settings): ToolId[] {
  return premium
    ? getOrderedToolIds(menuOrder).filter(id => !hiddenTools.includes(id))
    : TOOL_IDS;
}

/** The complete `menuOrder` after the tool at `fromIndex` moves to `toIndex`. */
export function moveTool(
  menuOrder: readonly string[],
  fromIndex: number,
  toIndex: number,
): ToolId[] {
  const toolIds = getOrderedToolIds(menuOrder);
  const [movedId] = toolIds.splice(fromIndex, 1);
  toolIds.splice(toIndex, 0, movedId);
  return toolIds;
}

/** The next `hiddenTools`, or undefined when `toolId` is the last visible tool. */
export function toggleToolVisibility(
  hiddenTools: readonly string[],
  toolId: ToolId,
): string[] | undefined {
  const nextHiddenTools = xor(hiddenTools, [toolId]);
  return countVisibleTools(nextHiddenTools) > 0 ? nextHiddenTools : undefined;
}

export function countVisibleTools(hiddenTools: readonly string[]): number {
  return difference(TOOL_IDS, hiddenTools).length;
}

export function isDefaultLayout({
  menuOrder,
  hiddenTools,
}: Pick<Settings, 'menuOrder' | 'hiddenTools'>): boolean {
  return isEqual(
    difference(getOrderedToolIds(menuOrder), hiddenTools),
    TOOL_IDS,
  );
}
