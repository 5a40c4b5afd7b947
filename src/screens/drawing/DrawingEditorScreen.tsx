import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeletedRecordView,
  LoadGate,
  LoadingView,
  ReadErrorView,
  Screen,
  StateView,
} from '../../components/common';
import { DrawingEditor } from '../../components/drawing/DrawingEditor';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { useDrawingDraft } from '../../hooks/drawing/useDrawingDraft';
import type { ScreenProps } from '../../types/navigation';

export function DrawingEditorScreen({
  navigation,
  route,
}: ScreenProps<'DrawingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { drawings } = useStores().collections;
  const drawingId = route.params?.drawingId;

  // A stroke that starts at the left edge must not swipe back.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  return (
    <LoadGate sources={[drawings]} screenTitle={t('tools.drawing')}>
      <DraftGate key={drawingId} drawingId={drawingId} />
    </LoadGate>
  );
}

type DraftGateProps = { drawingId: string | undefined };

function DraftGate({ drawingId }: DraftGateProps): ReactElement {
  const { t } = useTranslation();
  const { result, reloadDraft, reportUnreadable } = useDrawingDraft(drawingId);
  if (typeof result === 'object') {
    return (
      <DrawingEditor
        draft={result}
        onOutdated={reloadDraft}
        onLoadError={reportUnreadable}
      />
    );
  }
  return (
    <Screen title={t('tools.drawing')}>
      {result === 'loading' && <LoadingView />}
      {result === 'readFailed' && <ReadErrorView onRetry={reloadDraft} />}
      {result === 'deleted' && <DeletedRecordView toolId="drawing" />}
      {result === 'unreadable' && (
        <StateView
          icon="alert-circle"
          accent={TOOLS.drawing.accent}
          title={t('drawing.unreadable.title')}
          message={t('drawing.unreadable.message')}
        />
      )}
    </Screen>
  );
}
