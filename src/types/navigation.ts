import type { TemplateSource } from './template';

export type RootStackParamList = {
  /** With `hostId`, that locked widget's unlock prompt opens. */
  WidgetList: { hostId?: number } | undefined;
  /** With `hostId`, the chosen template is assigned to that widget. `firstTemplateId` is listed first. */
  TemplatePicker: { hostId?: number; source?: TemplateSource; themeId?: string; firstTemplateId?: string } | undefined;
  /** `templateId` is null for Blank. Without `hostId`, the template is edited without a widget. */
  Editor: { templateId: string | null; hostId?: number; shouldResumeDraft?: boolean };
  Locations: undefined;
  Settings: undefined;
  WeatherSettings: undefined;
  MailSettings: undefined;
  LockScreenSettings: undefined;
  AutomationSettings: undefined;
  LauncherSettings: undefined;
  WidgetStatus: undefined;
  Fonts: undefined;
  IconSets: undefined;
  IconSetEditor: { iconSetId: string };
  ThemeBrowser: undefined;
  ThemeDetail: { themeId: string };
  Credits: undefined;
};
