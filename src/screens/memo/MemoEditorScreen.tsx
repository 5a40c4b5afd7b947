import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordView, LoadGate, Screen } from '../../components/common';
import { MemoEditor } from '../../components/memo/MemoEditor';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../types/navigation';

export function MemoEditorScreen({
  route,
}: ScreenProps<'MemoEditor'>): ReactElement {
  const { t } = useTranslation();
  const { memos } = useStores().collections;
  const memoId = route.params?.memoId;
  return (
    <LoadGate sources={[memos]} screenTitle={t('memo.editorTitle')}>
      <LoadedEditor key={memoId} memoId={memoId} />
    </LoadGate>
  );
}

type LoadedEditorProps = { memoId: string | undefined };

function LoadedEditor({ memoId }: LoadedEditorProps): ReactElement {
  const { t } = useTranslation();
  const { memos } = useStores().collections;
  // Read once: the editor stays open, with its text, if sync deletes the memo.
  const [initialMemo] = useState(() =>
    memoId ? memos.getRecord(memoId) : undefined,
  );
  if (memoId && !initialMemo) {
    return (
      <Screen title={t('memo.editorTitle')}>
        <DeletedRecordView toolId="memo" />
      </Screen>
    );
  }
  return <MemoEditor initialMemo={initialMemo} />;
}
