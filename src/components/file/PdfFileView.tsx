import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfFailure } from '../../services/pdf';
import type { RecentFile } from '../../types/file';
import { FileFailureView } from './FileFailureView';
import { PasswordSheet } from './PasswordSheet';
import { PdfPages } from './PdfPages';

type PdfFileViewProps = { file: RecentFile; uri: string };

/** Shows the pages, or why they cannot be shown. The password is never stored. */
export function PdfFileView({ file, uri }: PdfFileViewProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<PdfFailure>();
  const [password, setPassword] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocked = failure === 'locked';
  const unlockAction = {
    label: t('file.password.enter'),
    onPress: () => setIsSheetOpen(true),
  };

  function handlePassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setFailure(undefined);
  }

  return (
    <>
      {failure ? (
        <FileFailureView
          file={file}
          failure={isLocked && password !== '' ? 'wrongPassword' : failure}
          recoveryAction={isLocked ? unlockAction : undefined}
        />
      ) : (
        <PdfPages
          file={file}
          uri={uri}
          password={password}
          onFailure={setFailure}
        />
      )}
      {isSheetOpen && (
        <PasswordSheet
          onSubmit={handlePassword}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
