import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import {
  createIndexSlots,
  findSectionAtPosition,
} from '../../domain/contact/indexSlots';
import { Text } from '../common';

type SectionIndexProps = {
  titles: readonly string[];
  currentIndex: number;
  maxHeight: number;
  onSelect: (sectionIndex: number) => void;
};

/** The touch target is wider, and overlaps the padding of the rows. */
export const INDEX_VISIBLE_WIDTH = 30;

const MIN_SLOT_HEIGHT = 14;
const MAX_SLOT_HEIGHT = 26;
const BUBBLE_SIZE = 60;

/** The side index: tap or drag to a section. A screen reader adjusts it one section at a time. */
export function SectionIndex({
  titles,
  currentIndex,
  maxHeight,
  onSelect,
}: SectionIndexProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const slots = createIndexSlots(
    titles.length,
    Math.floor(maxHeight / MIN_SLOT_HEIGHT),
  );
  const slotHeight = clamp(
    Math.floor(maxHeight / slots.length),
    MIN_SLOT_HEIGHT,
    MAX_SLOT_HEIGHT,
  );
  const currentSlotIndex = slots.findIndex(
    slot => currentIndex < slot.firstSection + slot.sectionCount,
  );
  const bubbleTop = (currentSlotIndex + 0.5) * slotHeight - BUBBLE_SIZE / 2;

  function handleTouch({ y }: { y: number }): void {
    const sectionIndex = findSectionAtPosition(slots, y / slotHeight);
    if (sectionIndex !== touchedIndex) {
      setTouchedIndex(sectionIndex);
      haptics.playHaptic('light');
      onSelect(sectionIndex);
    }
  }

  function handleAdjust({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(currentIndex + step, 0, titles.length - 1));
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => setTouchedIndex(undefined));

  return (
    <GestureDetector gesture={gesture}>
      {/* On iOS, role="slider" does not set the adjustable trait. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('contact.sectionIndex')}
        aria-valuemin={0}
        aria-valuemax={titles.length - 1}
        aria-valuenow={currentIndex}
        aria-valuetext={titles[currentIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAdjust}
        style={styles.index}
      >
        {slots.map(({ isDot, firstSection }, slotIndex) => (
          <View
            key={firstSection}
            style={[styles.slot, { height: slotHeight }]}
          >
            <View
              style={[
                styles.marker,
                slotIndex === currentSlotIndex && styles.currentMarker,
              ]}
            >
              <Text
                weight="semibold"
                color={slotIndex === currentSlotIndex ? 'onPrimary' : 'primary'}
                allowFontScaling={false}
                style={styles.title}
              >
                {isDot ? '•' : titles[firstSection]}
              </Text>
            </View>
          </View>
        ))}
        {touchedIndex !== undefined && (
          <View style={[styles.bubble, { top: bubbleTop }]}>
            <Text
              variant="display"
              weight="bold"
              color="onPrimary"
              allowFontScaling={false}
            >
              {titles[touchedIndex]}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    index: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
    slot: { ...centered, width: INDEX_VISIBLE_WIDTH },
    marker: { ...centered, width: 16, height: 16, borderRadius: radii.round },
    currentMarker: { backgroundColor: colors.primary },
    title: { fontSize: 11, lineHeight: MIN_SLOT_HEIGHT },
    bubble: {
      ...centered,
      position: 'absolute',
      right: MIN_TOUCH_SIZE + spacing.xl,
      width: BUBBLE_SIZE,
      height: BUBBLE_SIZE,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  };
});
