import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  ConfirmDialog,
  LoadGate,
  LoadingView,
  Screen,
  StateView,
  type IconButtonProps,
} from '../../components/common';
import { RecentFileList } from '../../components/file/RecentFileList';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { useFilePicker } from '../../hooks/file/useFilePicker';
import { useRecords } from '../../hooks/useRecords';

export function FileListScreen(): ReactElement {
  const { t } = useTranslation();
  const { collections, file: fileStore } = useStores();
  const files = useRecords(collections.recentFiles);
  const { isPicking, pickFile } = useFilePicker();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const pickAction = { label: t('file.openFile'), onPress: pickFile };
  const clearAction: IconButtonProps = {
    icon: 'trash-outline',
    label: t('file.clear.action'),
    isDisabled: isPicking,
    onPress: () => setIsConfirmingClear(true),
  };

  function renderContent(): ReactElement {
    if (isPicking) {
      return <LoadingView message={t('file.opening')} />;
    }
    return files.length === 0 ? (
      <StateView
        icon={TOOLS.file.icon}
        accent={TOOLS.file.accent}
        title={t('file.emptyTitle')}
        message={t('file.emptyMessage')}
        action={{ icon: 'add', ...pickAction }}
      />
    ) : (
      <>
        <RecentFileList files={files} />
        <AddButton {...pickAction} />
      </>
    );
  }

  return (
    <Screen
      title={t('tools.file')}
      actions={files.length > 0 ? [clearAction] : []}
    >
      <LoadGate sources={[collections.recentFiles]}>{renderContent()}</LoadGate>
      {isConfirmingClear && (
        <ConfirmDialog
          isDestructive
          title={t('file.clear.title')}
          message={t('file.clear.message')}
          confirmLabel={t('file.clear.confirm')}
          onConfirm={() => fileStore.removeFiles(files)}
          onClosed={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
