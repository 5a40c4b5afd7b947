import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate, Screen } from '../../components/common';
import { FileFailureView } from '../../components/file/FileFailureView';
import { FileViewer } from '../../components/file/FileViewer';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../types/navigation';

export function FileViewerScreen({
  route,
}: ScreenProps<'FileViewer'>): ReactElement {
  const { t } = useTranslation();
  const { recentFiles } = useStores().collections;
  const { fileId } = route.params;
  return (
    <LoadGate sources={[recentFiles]} screenTitle={t('tools.file')}>
      <LoadedViewer key={fileId} fileId={fileId} />
    </LoadGate>
  );
}

type LoadedViewerProps = { fileId: string };

function LoadedViewer({ fileId }: LoadedViewerProps): ReactElement {
  const { t } = useTranslation();
  const { recentFiles } = useStores().collections;
  // Read once: saving `openedAt` or `pageNumber` must not reload the content.
  const [file] = useState(() => recentFiles.getRecord(fileId));
  return (
    <Screen title={file?.name || t('tools.file')}>
      {file ? (
        <FileViewer file={file} />
      ) : (
        <FileFailureView file={undefined} failure="missing" />
      )}
    </Screen>
  );
}
