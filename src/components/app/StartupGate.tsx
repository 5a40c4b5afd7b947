import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { createStylesHook } from '../../context/ThemeContext';
import { ReadErrorView, StateView } from '../common';

type StartupGateProps = { children: ReactNode };

/** Renders the app once storage has opened, or says why it could not. */
export function StartupGate({ children }: StartupGateProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startup } = useStores();
  const { status } = useStore(startup.state);
  return (
    <View style={styles.root}>
      {status === 'ready' && children}
      {status === 'readFailed' && <ReadErrorView onRetry={startup.startApp} />}
      {status === 'newerFormat' && (
        <StateView
          icon="arrow-up-circle"
          title={t('common.storage.newerFormatTitle')}
          message={t('common.storage.newerFormatMessage')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
