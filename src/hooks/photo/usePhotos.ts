import { useMemo } from 'react';
import { useStores } from '../../context/StoresContext';
import { getActivePhotos } from '../../domain/photo/playlist';
import type { Photo } from '../../types/photo';
import { useRecords } from '../useRecords';

export function usePhotos(): Photo[] {
  const records = useRecords(useStores().collections.photos);
  return useMemo(() => getActivePhotos(records), [records]);
}
