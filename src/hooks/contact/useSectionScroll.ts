import { useRef, useState, type RefObject } from 'react';
import type {
  FlatList,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import {
  findSectionAtOffset,
  type ListItem,
} from '../../domain/contact/listLayout';

type SectionScroll = {
  listRef: RefObject<FlatList<ListItem> | null>;
  currentIndex: number;
  scrollToSection: (sectionIndex: number) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Synchronizes the list's scroll offset with the side index's current section. */
export function useSectionScroll(
  sectionOffsets: readonly number[],
): SectionScroll {
  const listRef = useRef<FlatList<ListItem>>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  return {
    listRef,
    currentIndex: Math.min(currentIndex, sectionOffsets.length - 1),
    scrollToSection(sectionIndex) {
      setCurrentIndex(sectionIndex);
      listRef.current?.scrollToOffset({
        offset: sectionOffsets[sectionIndex],
        animated: false,
      });
    },
    handleScroll({ nativeEvent }) {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const topIndex = findSectionAtOffset(sectionOffsets, contentOffset.y);
      const isAtEnd =
        contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      // The last sections cannot scroll to the top, and stay current once selected.
      setCurrentIndex(index =>
        isAtEnd ? Math.max(index, topIndex) : topIndex,
      );
    },
  };
}
