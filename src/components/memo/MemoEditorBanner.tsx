import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemoEditorController } from '../../hooks/memo/useMemoEditor';
import { Banner, TopBar } from '../common';

type MemoEditorBannerProps = { editor: MemoEditorController };

export function MemoEditorBanner({
  editor: { lengthError, isDeletedRemotely, restoreMemo },
}: MemoEditorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (lengthError) {
    return (
      <TopBar>
        <Banner
          icon="alert-circle"
          title={t(`memo.${lengthError.fieldName}TooLong`)}
          message={lengthError.message}
        />
      </TopBar>
    );
  }
  if (isDeletedRemotely) {
    return (
      <TopBar>
        <Banner
          icon="trash"
          message={t('memo.deletedRemotely')}
          action={{ label: t('memo.restore'), onPress: restoreMemo }}
        />
      </TopBar>
    );
  }
  return null;
}
