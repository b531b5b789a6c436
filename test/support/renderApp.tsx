import { NavigationContainer } from '@react-navigation/native';
import { RootStack } from '../../src/screens/RootStack';
import type { RootStackParamList } from '../../src/types/navigation';
import type { TestRuntime } from './createTestRuntime';
import { renderInProviders } from './renderComponent';

/** Renders the whole app. With `name`, that screen is open above the Widget list. */
export async function renderApp<Name extends keyof RootStackParamList>(
  runtime: TestRuntime,
  name?: Name,
  params?: RootStackParamList[Name],
) {
  const initialState = name && { routes: [{ name: 'WidgetList' }, { name, params }] };
  await renderInProviders(
    runtime,
    <NavigationContainer initialState={initialState}>
      <RootStack />
    </NavigationContainer>,
  );
}
