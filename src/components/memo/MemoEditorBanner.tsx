import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemoEditorController } from '../../hooks/memo/useMemoEditor';
import { Banner, TopBar } from '../common';

type MemoEditorBannerProps = { editor: MemoEditorController };

/** Says why the text on screen is not stored. */
export function MemoEditorBanner({
  editor: { errors, isDeletedRemotely, restoreMemo },
}: MemoEditorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const error = errors.body ?? errors.title;
  if (error) {
    return (
      <TopBar>
        <Banner
          icon="alert-circle"
          title={t(errors.body ? 'memo.bodyTooLong' : 'memo.titleTooLong')}
          message={error}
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
