import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { useRemoveFile } from '../../hooks/file/useRemoveFile';
import { useGoBack } from '../../hooks/useGoBack';
import type { PdfFailure } from '../../services/pdf';
import type { ContentFailure } from '../../stores/file/fileContent';
import type { RecentFile } from '../../types/file';
import { StateView, type ButtonProps } from '../common';

type FileFailureViewProps = {
  /** Undefined when the entry is no longer in Recent. */
  file: RecentFile | undefined;
  failure: ContentFailure | PdfFailure | 'wrongPassword';
  recoveryAction?: ButtonProps;
};

const ICONS = {
  locked: 'lock-closed',
  wrongPassword: 'key',
  damaged: 'warning',
  missing: 'help-circle',
  unsupported: 'eye-off',
  empty: 'document',
  readFailed: 'alert-circle',
} as const;

export function FileFailureView({
  file,
  failure,
  recoveryAction,
}: FileFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const removeFile = useRemoveFile();
  const removeAction = file && {
    label: t('file.remove'),
    onPress() {
      removeFile(file);
      goBack();
    },
  };
  return (
    <StateView
      icon={ICONS[failure]}
      accent={TOOLS.file.accent}
      title={t(`file.failures.${failure}.title`)}
      message={t(`file.failures.${failure}.message`)}
      action={recoveryAction ?? removeAction}
      secondaryAction={recoveryAction && removeAction}
    />
  );
}
