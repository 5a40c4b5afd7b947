import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { darkTheme, lightTheme } from '../constants/theme';
import { i18n } from '../i18n';
import type { Services } from '../services';
import type { Stores } from '../stores';
import { ServicesContext } from './ServicesContext';
import { StoresContext } from './StoresContext';
import { ThemeContext } from './ThemeContext';

type AppProvidersProps = {
  services: Services;
  stores: Stores;
  children: ReactNode;
};

export function AppProviders({
  services,
  stores,
  children,
}: AppProvidersProps): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useStore(stores.settings, settings => settings.appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
          </ThemeContext>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
