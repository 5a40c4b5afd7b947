import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { fontSizes, spacing } from '../../constants/theme';
import { splitIntoBlocks } from '../../domain/file/textPages';
import { usePageNumber } from '../../hooks/file/usePageNumber';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { RecentFile } from '../../types/file';
import { formatByteSize } from '../../utils/formatting';
import { BottomBar, Card, Text } from '../common';
import { PageControls } from './PageControls';
import { ZoomButtons } from './ZoomButtons';

type TextFileViewProps = { file: RecentFile; pages: string[] };

const MIN_FONT_SIZE = 12;
const MAX_FONT_SIZE = 24;
const FONT_SIZE_STEP = 2;
const LINE_HEIGHT_RATIO = 1.5;

export function TextFileView({ file, pages }: TextFileViewProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [fontSize, setFontSize] = useState<number>(fontSizes.body);
  const [savedPageNumber, changePageNumber] = usePageNumber(file);
  const pageNumber = Math.min(savedPageNumber, pages.length);
  const page = pages[pageNumber - 1];
  const blocks = useMemo(() => splitIntoBlocks(page), [page]);
  const textStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  return (
    <>
      <View style={[contentStyle, styles.frame]}>
        <Card variant="flush" style={styles.card}>
          <FlatList
            key={pageNumber}
            data={blocks}
            initialNumToRender={3}
            maxToRenderPerBatch={3}
            windowSize={7}
            // Clipping, the default on Android, breaks text selection.
            removeClippedSubviews={false}
            tabIndex={0}

            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
              <Text selectable style={textStyle}>
                {/* The space gives an empty last line its height. */}
                {`${item} `}
              </Text>
            )}
          />
        </Card>
      </View>
      <BottomBar>
        {pages.length > 1 ? (
          <PageControls
            pageNumber={pageNumber}
            pageCount={pages.length}
            onSelectPage={changePageNumber}
          />
        ) : (
          <Text variant="label" color="textMuted" style={styles.details}>
            {`${t('file.kinds.text')} · ${formatByteSize(file.sizeBytes)}`}
          </Text>
        )}
        <ZoomButtons
          canZoomOut={fontSize > MIN_FONT_SIZE}
          canZoomIn={fontSize < MAX_FONT_SIZE}
          onZoomOut={() => setFontSize(fontSize - FONT_SIZE_STEP)}
          onZoomIn={() => setFontSize(fontSize + FONT_SIZE_STEP)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingBottom: spacing.md },
  card: { flex: 1, overflow: 'hidden' },
  content: { padding: spacing.lg },
  details: { flex: 1 },
});
