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
