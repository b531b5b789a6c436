import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders';
import { COLORS } from './constants/theme';
import { RootStack } from './screens/RootStack';
import type { Runtime } from './tasks/runtime';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: COLORS.accent, background: COLORS.background },
};

interface AppProps {
  runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle="light-content" />
      <NavigationContainer theme={NAVIGATION_THEME}>
        <RootStack />
      </NavigationContainer>
    </AppProviders>
  );
}
