import type { ReactElement } from 'react';
import { useQrImageExport } from '../../hooks/qr/useQrImageExport';
import { QrImage } from './QrImage';
import { SaveImageButton } from './SaveImageButton';

type EntryImageProps = { content: string };

const IMAGE_SIZE = 240;

export function EntryImage({ content }: EntryImageProps): ReactElement {
  const imageExport = useQrImageExport(content);
  return (
    <>
      <QrImage
        content={content}
        size={IMAGE_SIZE}
        svgRef={imageExport.setSvg}
      />
      <SaveImageButton imageExport={imageExport} variant="tinted" />
    </>
  );
}
