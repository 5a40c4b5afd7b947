import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../../context/StoresContext';
import { Chip } from '../../common';
import { SlideIntervalChip } from '../SlideIntervalChip';
import { SlideIntervalSheet } from '../SlideIntervalSheet';

export function SlideshowOptionChips(): ReactElement {
  const { t } = useTranslation();
  const { options } = useStores().photo;
  const { hasClock, isShuffled } = useStore(options);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.chips}>
      <SlideIntervalChip onPress={() => setIsSheetOpen(true)} />
      <Chip
        icon="time-outline"
        label={t('photo.clock')}
        isSelected={hasClock}
        onPress={() => options.updateState({ hasClock: !hasClock })}
      />
      <Chip
        icon="shuffle"
        label={t('photo.shuffle')}
        isSelected={isShuffled}
        onPress={() => options.updateState({ isShuffled: !isShuffled })}
      />
      {isSheetOpen && (
        <SlideIntervalSheet onClosed={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
