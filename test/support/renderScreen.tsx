import { NavigationContainer, type RouteProp, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { RootStackParamList } from '../../src/types/navigation';
import { waitForRefresh, type TestRuntime } from './createTestRuntime';
import { renderInProviders } from './renderComponent';

const Stack = createNativeStackNavigator();

function Destination({ route }: { route: RouteProp<ParamListBase> }) {
  return <Text>{`${route.name} ${JSON.stringify(route.params ?? {})}`}</Text>;
}

/** Renders one screen. Each of `destinations` is a stand-in that shows its name and parameters: `Editor {"hostId":1}`. */
export async function renderScreen(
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

/** Presses a control, then waits for the refreshes that it causes. */
export async function pressControl(runtime: TestRuntime, role: 'button' | 'switch' | 'radio', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await new Promise(resolve => setImmediate(resolve));
    await waitForRefresh(runtime);
  });
}
