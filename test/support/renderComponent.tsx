import { NavigationContainer, type ParamListBase, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { AppProviders } from '../../src/AppProviders';
import type { RootStackParamList } from '../../src/types/navigation';
import { waitForRefresh, type TestRuntime } from './createTestRuntime';

const Stack = createNativeStackNavigator();

function Destination({ route }: { route: RouteProp<ParamListBase> }) {
  return <Text>{`${route.name} ${JSON.stringify(route.params ?? {})}`}</Text>;
}

export async function renderInProviders(runtime: TestRuntime, children: ReactNode) {
  await renderAsync(<AppProviders runtime={runtime}>{children}</AppProviders>);
  await act(() => waitForRefresh(runtime));
  expect(screen.queryByLabelText('Opening Inlay')).toBeNull();
}

/**
 * Renders `element` as a screen, with every provider, and loads no other screen. Each of `destinations` is a stand-in
 * that shows its name and parameters: `Editor {"hostId":1}`.
 */
export async function renderComponent(
  runtime: TestRuntime,
  element: ReactElement,
  destinations: (keyof RootStackParamList)[] = [],
) {
  await renderInProviders(
    runtime,
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        {destinations.map(name => (
          <Stack.Screen key={name} name={name} component={Destination} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
