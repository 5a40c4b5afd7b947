import { Suspense, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { hasWebScheme } from '../../domain/web/url';
import { usePageNumber } from '../../hooks/file/usePageNumber';
import type { PdfViewHandle, PdfViewProps } from '../../services/pdf';
import type { RecentFile } from '../../types/file';
import { showErrorToast } from '../../utils/toast';
import { BottomBar, IconButton, LoadingView, Text } from '../common';
import { PageControls } from './PageControls';

type PdfPagesProps = Pick<PdfViewProps, 'uri' | 'password' | 'onFailure'> & {
  file: RecentFile;
};

const ZOOMED_SCALE = 2;

export function PdfPages({ file, ...viewProps }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const { pdf, linking } = useServices();
  const viewRef = useRef<PdfViewHandle>(null);
  const [pageNumber, changePageNumber] = usePageNumber(file);
  const [pageCount, setPageCount] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);

  async function openLink(url: string): Promise<void> {
    if (!hasWebScheme(url)) {
      showErrorToast(t('file.linkRefused'));
    } else if (!(await linking.openUrl(url))) {
      showErrorToast(t('file.linkFailed'));
    }
  }

  return (
    <>
      <View style={styles.pages}>
        <Suspense fallback={<LoadingView />}>
          <pdf.PdfView
            {...viewProps}
            ref={viewRef}
            initialPageNumber={file.pageNumber ?? 1}
            scale={isZoomed ? ZOOMED_SCALE : 1}
            onLoad={setPageCount}
            onPageChange={changePageNumber}
            onPressLink={openLink}
          />
        </Suspense>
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
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, overflow: 'hidden' } });
