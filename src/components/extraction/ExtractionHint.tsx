import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, spacing } from '../../constants/theme';
import { Icon, Text } from '../common';

type ExtractionHintProps = { message: string };

export function ExtractionHint({ message }: ExtractionHintProps): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name="sparkles" size={16} accent={accents.violet} />
      <Text variant="caption" color="textMuted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
