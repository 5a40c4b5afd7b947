import { clamp, range } from 'es-toolkit';

/** One line of the side index: a section's title, or a dot for the sections between two titles. */
type IndexSlot = { isDot: boolean; firstSection: number; sectionCount: number };

/** The first title, a dot and the last title. */
const MIN_SLOT_COUNT = 3;

function createTitleSlot(sectionIndex: number): IndexSlot {
  return { isDot: false, firstSection: sectionIndex, sectionCount: 1 };
}

/** One slot a section if they fit in `maxSlotCount`. Otherwise titles alternate with dots. */
export function createIndexSlots(
  sectionCount: number,
  maxSlotCount: number,
): IndexSlot[] {
  const slotCount = Math.max(maxSlotCount, MIN_SLOT_COUNT);
  if (sectionCount <= slotCount) {
    return range(sectionCount).map(createTitleSlot);
  }
  const dotCount = Math.floor((slotCount - 1) / 2);
  const stride = (sectionCount - 1) / dotCount;
  const slots = [createTitleSlot(0)];
  for (const dotIndex of range(dotCount)) {
    const firstSection = Math.round(dotIndex * stride) + 1;
    const nextTitleSection = Math.round((dotIndex + 1) * stride);
    slots.push(
      {
        isDot: true,
        firstSection,
        sectionCount: nextTitleSection - firstSection,
      },
      createTitleSlot(nextTitleSection),
    );
  }
  return slots;
}

/** The index of the section at `position`, which is measured in slots from the top. */
export function findSectionAtPosition(
  slots: readonly IndexSlot[],
  position: number,
): number {
  const clampedPosition = clamp(position, 0, slots.length - 1);
  const { firstSection, sectionCount } = slots[Math.floor(clampedPosition)];
  return firstSection + Math.floor((clampedPosition % 1) * sectionCount);
}
