import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTheme} from '../theme/ThemeProvider';
import {RootStack} from './RootStack';
import type {RootStackParamList} from './routes';
import {useDeepLinks} from './useDeepLinks';

export function RootNavigator({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  const {isDark, colors} = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background, card: colors.card},
    }),
    [isDark, colors],
  );

  useDeepLinks(navigationRef, isReady && isSignedIn);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <RootStack isSignedIn={isSignedIn} />
    </NavigationContainer>
  );
}
