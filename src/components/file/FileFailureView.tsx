import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { useRemoveFile } from '../../hooks/file/useRemoveFile';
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
  const navigation = useNavigation();
  const removeFile = useRemoveFile();
  const removeAction = file && {
    label: t('file.remove'),
    onPress() {
      // The screen stays mounted, and can be pressed again, during its closing animation.
      if (navigation.isFocused()) {
        removeFile(file);
        navigation.goBack();
      }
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
