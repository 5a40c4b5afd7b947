import { MINUTE_MS } from '../../constants/time';

const SHIFT_RADIUS = 3;
const POSITION_COUNT = 8;

/** A point on a small circle that advances each minute, so that no pixel stays lit. */
export function getBurnInOffset(nowMs: number): { x: number; y: number } {
  const positionIndex = Math.floor(nowMs / MINUTE_MS) % POSITION_COUNT;
  const angle = (2 * Math.PI * positionIndex) / POSITION_COUNT;
  return {
    x: Math.round(SHIFT_RADIUS * Math.cos(angle)),
    y: Math.round(SHIFT_RADIUS * Math.sin(angle)),
  };
}
