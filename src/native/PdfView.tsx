import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativePdfView, { type PdfRef } from 'react-native-pdf';
import { LoadingView } from '../components/common';
import type { PdfFailure, PdfViewProps } from '../services/pdf';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/** Both platforms report a locked document only in the error message. */
function getFailure({ message }: Error): PdfFailure {
  return message.startsWith('Password required') ? 'locked' : 'damaged';
}

export function PdfView({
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

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
