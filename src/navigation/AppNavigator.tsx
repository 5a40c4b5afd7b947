import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenErrorBoundary } from '../components/app/ScreenErrorBoundary';
import { TimerAlertOverlay } from '../components/timer/TimerAlertOverlay';
import { ModalOverlayContext } from '../context/ModalOverlayContext';
import { useTheme } from '../context/ThemeContext';
import type { RouteParams } from '../types/navigation';
import { SCREENS } from './screens';
import { useDeepLinks } from './useDeepLinks';

const Stack = createStackNavigator<RouteParams>();

const ROUTES = Object.entries(SCREENS) as [keyof RouteParams, ComponentType][];

const MODAL_OVERLAY = <TimerAlertOverlay isInModal />;

export function AppNavigator(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const containerProps = useDeepLinks();
  if (!containerProps) {
    return null;
  }
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer {...containerProps} theme={theme}>
      <ModalOverlayContext value={MODAL_OVERLAY}>
        <Stack.Navigator
          initialRouteName="Home"
          screenLayout={ScreenErrorBoundary}
          screenOptions={{
            headerShown: false,
            cardStyle: styles.card,
            animation,
          }}
        >
          {ROUTES.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ModalOverlayContext>
      <TimerAlertOverlay />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
