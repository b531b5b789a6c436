import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAssetCleanup } from '../hooks/assets/useAssetCleanup';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useLaunchRequests } from '../hooks/useLaunchRequests';
import type { RootStackParamList } from '../types/navigation';
import { AutomationSettingsScreen } from './AutomationSettings/AutomationSettingsScreen';
import { CreditsScreen } from './Credits/CreditsScreen';
import { EditorScreen } from './Editor/EditorScreen';
import { FontsScreen } from './Fonts/FontsScreen';
import { IconSetEditorScreen } from './IconSetEditor/IconSetEditorScreen';
import { IconSetsScreen } from './IconSets/IconSetsScreen';
import { LauncherSettingsScreen } from './LauncherSettings/LauncherSettingsScreen';
import { LocationsScreen } from './Locations/LocationsScreen';
import { LockScreenSettingsScreen } from './LockScreenSettings/LockScreenSettingsScreen';
import { MailSettingsScreen } from './MailSettings/MailSettingsScreen';
import { SettingsScreen } from './Settings/SettingsScreen';
import { TemplatePickerScreen } from './TemplatePicker/TemplatePickerScreen';
import { ThemeBrowserScreen } from './ThemeBrowser/ThemeBrowserScreen';
import { ThemeDetailScreen } from './ThemeDetail/ThemeDetailScreen';
import { WeatherSettingsScreen } from './WeatherSettings/WeatherSettingsScreen';
import { WidgetListScreen } from './WidgetList/WidgetListScreen';
import { WidgetStatusScreen } from './WidgetStatus/WidgetStatusScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  useAppLifecycle();
  useAssetCleanup();
  useLaunchRequests();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="WidgetList" component={WidgetListScreen} />
      <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="WeatherSettings" component={WeatherSettingsScreen} />
      <Stack.Screen name="MailSettings" component={MailSettingsScreen} />
      <Stack.Screen name="LockScreenSettings" component={LockScreenSettingsScreen} />
      <Stack.Screen name="AutomationSettings" component={AutomationSettingsScreen} />
      <Stack.Screen name="LauncherSettings" component={LauncherSettingsScreen} />
      <Stack.Screen name="WidgetStatus" component={WidgetStatusScreen} />
      <Stack.Screen name="Fonts" component={FontsScreen} />
      <Stack.Screen name="IconSets" component={IconSetsScreen} />
      <Stack.Screen name="IconSetEditor" component={IconSetEditorScreen} />
      <Stack.Screen name="ThemeBrowser" component={ThemeBrowserScreen} />
      <Stack.Screen name="ThemeDetail" component={ThemeDetailScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
