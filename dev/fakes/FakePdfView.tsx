import { range } from 'es-toolkit';
import { PDFDocument } from 'pdf-lib';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { PdfFailure, PdfViewProps } from '../../src/services/pdf';

/** pdf-lib cannot decrypt, so this password opens every encrypted document. */
const ACCEPTED_PASSWORD = 'fudebako';

const LINE_COUNT = 22;

async function readPageCount(
  dataUri: string,
  password: string,
): Promise<number | PdfFailure> {
  try {
    const document = await PDFDocument.load(dataUri.split(',')[1], {
      ignoreEncryption: true,
    });
    return document.isEncrypted && password !== ACCEPTED_PASSWORD
      ? 'locked'
      : document.getPageCount();
  } catch {
    return 'damaged';
  }
}

/** Parses the real file, and draws one schematic A4 page in place of its content. */
export function FakePdfView({
  ref,
  uri,
  password,
  initialPageNumber,
  initialScale,
  onLoad,
  onPageChange,
  onFailure,
}: PdfViewProps): ReactElement {
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const reportResult = useEffectEvent((result: number | PdfFailure) =>
    typeof result === 'number' ? onLoad(result) : onFailure(result),
  );
  useEffect(() => {
    void readPageCount(uri, password).then(result => reportResult(result));
  }, [uri, password]);
  useImperativeHandle(ref, () => ({
    showPage(nextPageNumber) {
      setPageNumber(nextPageNumber);
      onPageChange(nextPageNumber);
    },
  }));
  return (
    <View tabIndex={0} style={styles.viewport}>
      <View
        testID={`pdf-page-${pageNumber}`}
        style={[styles.page, { width: `${initialScale * 100}%` }]}
      >
        <Svg width="100%" height="100%" viewBox="0 0 210 297">
          <Rect width={210} height={297} fill="#FFFFFF" />
          <Rect x={22} y={26} width={96} height={8} rx={2} fill="#5B677A" />
          {range(LINE_COUNT).map(index => (
            <Rect
              key={index}
              x={22}
              y={50 + index * 10}
              width={(index + pageNumber) % 5 === 0 ? 90 : 166}
              height={3}
              fill="#D5DAE6"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, padding: 12, overflow: 'scroll' },
  page: { aspectRatio: 210 / 297, marginVertical: 'auto' },
});
