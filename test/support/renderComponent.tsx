import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { waitForRefresh, type TestRuntime } from './createTestRuntime';

const Stack = createNativeStackNavigator();

export async function renderInProviders(runtime: TestRuntime, children: ReactNode) {
  render(<AppProviders runtime={runtime}>{children}</AppProviders>);
  await waitFor(() => expect(screen.queryByLabelText('Opening Inlay')).toBeNull());
  await act(() => waitForRefresh(runtime));
}

/** Renders one component as the only screen, with every provider. It loads no other screen. */
export async function renderComponent(runtime: TestRuntime, element: ReactElement) {
  await renderInProviders(
    runtime,
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
