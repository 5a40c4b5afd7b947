import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { truncateText } from '../../../utils/text';
import { Chip, Text } from '../../common';

type ChipGroupProps = {
  label: string;
  options: { label: string; isSelected: boolean; onPress: () => void }[];
};

const MAX_LABEL_LENGTH = 12;

/** A labelled choice of one chip. */
export function ChipGroup({ label, options }: ChipGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            {...option}
            label={truncateText(option.label, MAX_LABEL_LENGTH)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
