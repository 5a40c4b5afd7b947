import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { Header, type HeaderProps } from './Header';
import { StorageBanner } from './StorageBanner';

type ScreenProps = HeaderProps & { children: ReactNode };

/**
 * The frame of a screen, which shrinks above the keyboard. Content handles the bottom
 * safe area, through `useContentStyle`, `ScrollContent` or `BottomBar`.
 */
export function Screen({
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Header {...headerProps} />
      <StorageBanner />
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
