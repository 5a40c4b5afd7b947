import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate, LoadingView, Screen } from '../../components/common';
import { ScanEditor } from '../../components/ocr/ScanEditor';
import { ScanFailure } from '../../components/ocr/ScanFailure';
import { ScanPanes } from '../../components/ocr/ScanPanes';
import { ScanStart } from '../../components/ocr/ScanStart';
import { createSourceActions } from '../../components/ocr/sourceActions';
import { useStores } from '../../context/StoresContext';
import { useScan } from '../../hooks/ocr/useScan';

export function OcrScreen(): ReactElement {
  const { t } = useTranslation();
  const { ocr } = useStores();
  return (
    <LoadGate sources={[ocr.state]} screenTitle={t('tools.ocr')}>
      <LoadedScreen />
    </LoadGate>
  );
}

function LoadedScreen(): ReactElement {
  const { t } = useTranslation();
  const { scan, startScan, retryRecognition } = useScan();

  if (scan?.status === 'recognized') {
    return (
      <ScanEditor
        key={scan.imagePath}
        imagePath={scan.imagePath}
        recognizedText={scan.text}
        onStartScan={startScan}
      />
    );
  }
  const { camera } = createSourceActions(t, startScan);
  return (
    <Screen
      title={t('tools.ocr')}
      actions={scan?.status === 'failed' ? [camera] : []}
    >
      {!scan && <ScanStart onStartScan={startScan} />}
      {scan?.status === 'recognizing' && (
        <ScanPanes imagePath={scan.imagePath}>
          <LoadingView message={t('ocr.progress')} />
        </ScanPanes>
      )}
      {(scan?.status === 'noText' || scan?.status === 'failed') && (
        <ScanFailure
          imagePath={scan.imagePath}
          status={scan.status}
          onRetry={() => retryRecognition(scan.imagePath)}
          onStartScan={startScan}
        />
      )}
    </Screen>
  );
}
