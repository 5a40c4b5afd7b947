import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useFileContent } from '../../hooks/file/useFileContent';
import type { RecentFile } from '../../types/file';
import { LoadingView } from '../common';
import { FileFailureView } from './FileFailureView';
import { ImageFileView } from './ImageFileView';
import { PdfFileView } from './PdfFileView';
import { TextFileView } from './TextFileView';

type FileViewerProps = { file: RecentFile };

export function FileViewer({ file }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const { markOpened } = useStores().file;
  const { content, reloadContent } = useFileContent(file);
  useEffect(() => markOpened(file.id), [file.id, markOpened]);

  switch (content?.kind) {
    case undefined:
      return <LoadingView />;
    case 'pdf':
      return <PdfFileView file={file} uri={content.uri} />;
    case 'image':
      return <ImageFileView file={file} uri={content.uri} />;
    case 'text':
      return <TextFileView file={file} pages={content.pages} />;
    case 'failure':
      return (
        <FileFailureView
          file={file}
          failure={content.failure}
          recoveryAction={
            content.failure === 'readFailed'
              ? { label: t('common.retry'), onPress: reloadContent }
              : undefined
          }
        />
      );
  }
}
