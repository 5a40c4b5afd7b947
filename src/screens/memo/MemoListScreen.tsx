import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  LoadGate,
  Screen,
  StateView,
} from '../../components/common';
import { MemoList } from '../../components/memo/MemoList';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function MemoListScreen({
  navigation,
}: ScreenProps<'MemoList'>): ReactElement {
  const { t } = useTranslation();
  const collection = useStores().collections.memos;
  const memos = useRecords(collection);
  const addAction = {
    label: t('memo.newMemo'),
    onPress: () => navigation.navigate('MemoEditor'),
  };
  return (
    <Screen title={t('tools.memo')}>
      <LoadGate sources={[collection]}>
        {memos.length === 0 ? (
          <StateView
            icon={TOOLS.memo.icon}
            accent={TOOLS.memo.accent}
            title={t('memo.emptyTitle')}
            message={t('memo.emptyMessage')}
            action={{ icon: 'add', ...addAction }}
          />
        ) : (
          <>
            <MemoList memos={memos} />
            <AddButton {...addAction} />
          </>
        )}
      </LoadGate>
    </Screen>
  );
}
