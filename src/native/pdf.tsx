import { lazy, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PdfRef } from 'react-native-pdf';
import { LoadingView } from '../components/common';
import type { Pdf, PdfFailure, PdfViewProps } from '../services/pdf';

// Metro would load a default import, and react-native-blob-util with it, at launch.
const NativePdfView = lazy(() => import('react-native-pdf'));

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/** Both platforms report a locked document only in the error message. */
function getFailure({ message }: Error): PdfFailure {
  return message.startsWith('Password required') ? 'locked' : 'damaged';
}

function PdfView({
  ref,
  uri,
  password,
  initialPageNumber,
  initialScale,
  onLoad,
  onPageChange,
  onPressLink,
  onFailure,
}: PdfViewProps): ReactElement {
  const nativeRef = useRef<PdfRef>(null);
  useImperativeHandle(ref, () => ({
    showPage: pageNumber => nativeRef.current?.setPage(pageNumber),
  }));
  return (
    <NativePdfView
      ref={nativeRef}
      source={{ uri }}
      password={password}
      page={initialPageNumber}
      scale={initialScale}
      maxScale={MAX_SCALE}
      fitPolicy={FIT_WIDTH}
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={() => <LoadingView />}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onPressLink={onPressLink}
      onError={error => onFailure(getFailure(error))}
      style={styles.view}
    />
  );
}

export function createNativePdf(): Pdf {
  return { PdfView };
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
