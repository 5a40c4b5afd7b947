import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useRemovePhotos } from '../../../hooks/photo/useRemovePhotos';
import type { Photo } from '../../../types/photo';
import { Card, IconButton, Text } from '../../common';
import { PhotoThumbnail } from './PhotoThumbnail';

/** `number` counts from 1 in the user's order. */
export type NumberedPhoto = Photo & { number: number };

type PhotoRowProps = { photo: NumberedPhoto; dragHandle: ReactElement };

export function PhotoRow({
  photo: { id, path, number },
  dragHandle,
}: PhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const removePhotos = useRemovePhotos();
  return (
    <Card variant="flush" style={styles.row}>
      <View style={styles.thumbnail}>
        <PhotoThumbnail path={path} />
      </View>
      <Text weight="medium" isTabular style={styles.title}>
        {t('photo.photoName', { number })}
      </Text>
      <IconButton
        icon="trash-outline"
        label={t('photo.removePhoto', { number })}
        onPress={() => removePhotos([id])}
      />
      {dragHandle}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: 6,
  },
  thumbnail: { width: 68 },
  title: { flex: 1, paddingHorizontal: spacing.md },
});
