import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { Banner } from './Banner';
import { TopBar } from './TopBar';

/** Reports a write that is failing, until a retry succeeds, and records that could not be read. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { health } = useStores().database;
  const { writeFailure, fileWriteFailure, unreadableCount } = useStore(health);
  const failure = writeFailure ?? fileWriteFailure;
  if (failure) {
    return (
      <TopBar>
        <Banner
          icon="alert-circle"
          title={t('common.storage.notSavedTitle')}
          message={t(`common.storage.${failure}`)}
        />
      </TopBar>
    );
  }
  if (unreadableCount > 0) {
    return (
      <TopBar>
        <Banner
          icon="warning"
          message={t('common.storage.unreadable', { count: unreadableCount })}
          action={{
            label: t('common.close'),
            onPress: () => health.setState({ unreadableCount: 0 }),
          }}
        />
      </TopBar>
    );
  }
  return null;
}
