import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { hasWebScheme } from '../../domain/web/url';
import { usePageNumber } from '../../hooks/file/usePageNumber';
import { useOpenInOtherApp } from '../../hooks/web/useOpenInOtherApp';
import type { PdfViewHandle, PdfViewProps } from '../../services/pdf';
import type { RecentFile } from '../../types/file';
import { showErrorToast } from '../../utils/toast';
import { BottomBar, IconButton, Text } from '../common';
import { PageControls } from './PageControls';

type PdfPagesProps = Pick<PdfViewProps, 'uri' | 'password' | 'onFailure'> & {
  file: RecentFile;
};

const ZOOMED_SCALE = 2;

export function PdfPages({ file, ...viewProps }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pdf } = useServices();
  const openInOtherApp = useOpenInOtherApp();
  const viewRef = useRef<PdfViewHandle>(null);
  const [pageNumber, changePageNumber] = usePageNumber(file);
  const [pageCount, setPageCount] = useState<number>();
  const [initialPageNumber, setInitialPageNumber] = useState(pageNumber);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoom(): void {
    setInitialPageNumber(pageNumber);
    setIsZoomed(!isZoomed);
  }

  // When its size changes, the iOS view can return to the page that was last requested.
  function restorePage(): void {
    if (pageCount !== undefined) {
      viewRef.current?.showPage(pageNumber);
    }
  }

  function openLink(url: string): void {
    if (hasWebScheme(url)) {
      void openInOtherApp(url);
    } else {
      showErrorToast(t('file.linkRefused'));
    }
  }

  return (
    <>
      <View onLayout={restorePage} style={styles.pages}>
        <pdf.PdfView
          key={isZoomed ? 'zoomed' : 'fitted'}
          {...viewProps}
          ref={viewRef}
          initialPageNumber={initialPageNumber}
          initialScale={isZoomed ? ZOOMED_SCALE : 1}
          onLoad={setPageCount}
          onPageChange={changePageNumber}
          onPressLink={openLink}
        />
      </View>
      <BottomBar>
        {pageCount === undefined ? (
          <Text variant="label" color="textMuted">
            {t('common.loading')}
          </Text>
        ) : (
          <PageControls
            pageNumber={Math.min(pageNumber, pageCount)}
            pageCount={pageCount}
            onSelectPage={selected => viewRef.current?.showPage(selected)}
          />
        )}
        <IconButton
          icon="expand-outline"
          variant="muted"
          label={t('file.zoomIn')}
          isChecked={isZoomed}
          onPress={toggleZoom}
        />
      </BottomBar>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pages: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
}));
