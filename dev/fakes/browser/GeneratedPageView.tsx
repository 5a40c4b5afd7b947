import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { getAccentForText } from '../../../src/utils/accent';
import { getTint } from '../../../src/utils/color';
import type { GeneratedPage } from './generatePage';

type GeneratedPageViewProps = {
  page: GeneratedPage | undefined;
  onPressLink: (url: string) => void;
};

/** Ignores the app's theme, as a site would. */
export function GeneratedPageView({
  page,
  onPressLink,
}: GeneratedPageViewProps): ReactElement {
  if (!page) {
    return <View style={styles.page} />;
  }
  return (
    <ScrollView style={styles.page}>
      <View
        style={{ backgroundColor: getTint(getAccentForText(page.hostName)) }}
      >
        <View style={styles.column}>
          <Text style={styles.siteName}>{page.hostName.toUpperCase()}</Text>
          <Text role="heading" style={styles.title}>
            {page.title}
          </Text>
          <Text style={styles.body}>{page.body}</Text>
        </View>
      </View>
      <View style={styles.column}>
        {page.links.map(({ label, url }) => (
          <Pressable
            key={label}
            role="link"
            onPress={() => onPressLink(url)}
            style={styles.link}
          >
            <Text style={styles.linkLabel}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: '#FFFFFF' },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: 24 },
  siteName: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 1.2,
    color: '#44403C',
  },
  title: {
    marginVertical: 12,
    fontSize: 30,
    fontWeight: '700',
    color: '#1C1917',
  },
  body: { fontSize: 17, lineHeight: 27, color: '#44403C' },
  link: {
    minHeight: 52,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: '#E7E5E4',
  },
  linkLabel: { fontSize: 17, color: '#1D4ED8' },
});
