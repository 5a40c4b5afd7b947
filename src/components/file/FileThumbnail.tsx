import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { accents, radii } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import type { FileKind } from '../../domain/file/fileKind';
import { IconBadge } from '../common';

type FileThumbnailProps = { kind: FileKind; path: string };

const SIZE = 42;

const BADGES = {
  pdf: { icon: 'reader', accent: accents.rose },
  image: { icon: 'image', accent: accents.violet },
  text: { icon: 'document-text', accent: accents.sky },
  unsupported: { icon: 'document', accent: accents.slate },
} as const;

export function FileThumbnail({
  kind,
  path,
}: FileThumbnailProps): ReactElement {
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (kind !== 'image' || hasFailed) {
    return <IconBadge {...BADGES[kind]} size={SIZE} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: files.getFileUri(path) }}
      resizeMethod="resize"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: SIZE, height: SIZE, borderRadius: radii.control },
});
