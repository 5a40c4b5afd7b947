import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type ListRenderItem,
} from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import {
  createListLayout,
  type ListItem,
} from '../../domain/contact/listLayout';
import type { ContactSection } from '../../domain/contact/sections';
import { useSectionScroll } from '../../hooks/contact/useSectionScroll';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Contact } from '../../types/contact';
import { SectionTitle, Text } from '../common';
import { ContactRow } from './ContactRow';
import { INDEX_VISIBLE_WIDTH, SectionIndex } from './SectionIndex';

type IndexedContactListProps = {
  sections: readonly ContactSection[];
  onShowActions: (contact: Contact) => void;
};

/** The `maxFontSizeMultiplier` of `Text`. */
const MAX_FONT_SCALE = 2;
const ITEM_PADDING = 22;
const HEADER_TEXT_HEIGHT = 19;
const ROW_TEXT_HEIGHT = 40;

function getItemHeight(textHeight: number, fontScale: number): number {
  return (
    ITEM_PADDING + Math.ceil(textHeight * Math.min(fontScale, MAX_FONT_SCALE))
  );
}

/** Every contact, beside the section index. Items have fixed heights, so that a jump is exact. */
export function IndexedContactList({
  sections,
  onShowActions,
}: IndexedContactListProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const contentStyle = useContentStyle({ hasAddButton: true });
  const [indexArea, handleIndexAreaLayout] = useLayoutSize();
  const { items, sectionOffsets } = useMemo(
    () =>
      createListLayout(sections, {
        headerHeight: getItemHeight(HEADER_TEXT_HEIGHT, fontScale),
        rowHeight: getItemHeight(ROW_TEXT_HEIGHT, fontScale),
      }),
    [sections, fontScale],
  );
  const scroll = useSectionScroll(sectionOffsets);
  const hasIndex = sections.length > 1;
  const paddingRight = hasIndex ? INDEX_VISIBLE_WIDTH : spacing.lg;

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'header' ? (
        <View style={{ height: item.height }}>
          <SectionTitle title={item.title} />
        </View>
      ) : (
        <ContactRow
          contact={item.contact}
          isFirst={item.isFirst}
          isLast={item.isLast}
          height={item.height}
          onShowActions={onShowActions}
        />
      ),
    [onShowActions],
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={scroll.listRef}
        testID="contact-list"
        data={items}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({
          index,
          offset: items[index].offset,
          length: items[index].height,
        })}
        ListFooterComponent={
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.count}
          >
            {t('contact.contactCount', {
              count: items.length - sections.length,
            })}
          </Text>
        }
        initialNumToRender={16}
        maxToRenderPerBatch={20}
        windowSize={5}
        onScroll={scroll.handleScroll}
        showsVerticalScrollIndicator={!hasIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content, { paddingRight }]}
      />
      <View
        testID="section-index-area"
        pointerEvents="box-none"
        onLayout={handleIndexAreaLayout}
        style={[styles.indexArea, { bottom: contentStyle.paddingBottom }]}
      >
        {hasIndex && indexArea && (
          <SectionIndex
            titles={sections.map(section => section.title)}
            currentIndex={scroll.currentIndex}
            maxHeight={indexArea.height}
            onSelect={scroll.scrollToSection}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  // Item offsets start at 0.
  content: { paddingTop: 0 },
  count: { paddingTop: spacing.lg },
  indexArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
