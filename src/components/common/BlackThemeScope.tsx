import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { blackTheme } from '../../constants/theme';
import { ThemeContext } from '../../context/ThemeContext';

type BlackThemeScopeProps = { children: ReactNode };

/** For a full-screen display: the black theme in either appearance, and no status bar. */
export function BlackThemeScope({
  children,
}: BlackThemeScopeProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={blackTheme}>
      {isFocused && <StatusBar hidden />}
      {children}
    </ThemeContext>
  );
}
