import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  LoadGate,
  Screen,
  StateView,
} from '../../components/common';
import { DrawingGallery } from '../../components/drawing/gallery/DrawingGallery';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function DrawingListScreen({
  navigation,
}: ScreenProps<'DrawingList'>): ReactElement {
  const { t } = useTranslation();
  const collection = useStores().collections.drawings;
  const drawings = useRecords(collection);
  const addAction = {
    label: t('drawing.newNote'),
    onPress: () => navigation.navigate('DrawingEditor'),
  };
  return (
    <Screen title={t('tools.drawing')}>
      <LoadGate sources={[collection]}>
        {drawings.length === 0 ? (
          <StateView
            icon={TOOLS.drawing.icon}
            accent={TOOLS.drawing.accent}
            title={t('drawing.emptyTitle')}
            message={t('drawing.emptyMessage')}
            action={{ icon: 'add', ...addAction }}
          />
        ) : (
          <>
            <DrawingGallery drawings={drawings} />
            <AddButton {...addAction} />
          </>
        )}
      </LoadGate>
    </Screen>
  );
}
