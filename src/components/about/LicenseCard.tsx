import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon, ListRow, RowGroup, Text } from '../common';

export type PackageLicense = {
  name: string;
  version: string;
  license: string;
  text: string;
};

/** A line break inside a paragraph of a file that is wrapped at 80 columns. */
const WRAPPED_LINE_PATTERN = /(\S) *\r?\n *(?=\S)/g;

export function LicenseCard({
  name,
  version,
  license,
  text,
}: PackageLicense): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={[version, license].filter(Boolean).join(' · ')}
          aria-expanded={isExpanded}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textMuted"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <Text
            selectable
            variant="caption"
            color="textMuted"
            style={styles.text}
          >
            {text.replace(WRAPPED_LINE_PATTERN, '$1 ') ||
              t('about.noLicenseFile', { license })}
          </Text>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  text: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    lineHeight: 19,
  },
});
