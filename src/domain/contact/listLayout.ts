import type { Contact } from '../../types/contact';
import type { ContactSection } from './sections';

type ItemContent =
  | { type: 'header'; title: string }
  | { type: 'contact'; contact: Contact; isFirst: boolean; isLast: boolean };

export type ListItem = ItemContent & {
  key: string;
  offset: number;
  height: number;
};

type ListLayout = { items: ListItem[]; sectionOffsets: number[] };

type ItemHeights = { headerHeight: number; rowHeight: number };

/** Positions every header and row, so that the list can scroll to one that it has not rendered. */
export function createListLayout(
  sections: readonly ContactSection[],
  { headerHeight, rowHeight }: ItemHeights,
): ListLayout {
  const items: ListItem[] = [];
  const sectionOffsets: number[] = [];
  let offset = 0;
  for (const { title, data } of sections) {
    sectionOffsets.push(offset);
    items.push({
      type: 'header',
      key: `section/${title}`,
      title,
      offset,
      height: headerHeight,
    });
    offset += headerHeight;
    for (const contact of data) {
      items.push({
        type: 'contact',
        key: contact.id,
        contact,
        isFirst: contact === data[0],
        isLast: contact === data[data.length - 1],
        offset,
        height: rowHeight,
      });
      offset += rowHeight;
    }
  }
  return { items, sectionOffsets };
}

/** The index of the section at the top of the list. */
export function findSectionAtOffset(
  sectionOffsets: readonly number[],
  scrollOffset: number,
): number {
  // A scroll offset is rounded to pixels, so it can fall just short of a section's.
  const passedOffsets = sectionOffsets.filter(
    offset => offset <= scrollOffset + 1,
  );
  return Math.max(0, passedOffsets.length - 1);
}
