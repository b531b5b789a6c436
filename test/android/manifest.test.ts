import type { Element } from '@xmldom/xmldom';
import {
  findAll,
  getName,
  KOTLIN_CLASSES,
  KOTLIN_CODE,
  listElements,
  listFiles,
  PACKAGE_NAME,
  parseXml,
  readText,
  SOURCE_SET_DIRECTORY,
} from './androidProject';

const TAG_NAMES_BY_PLATFORM_CLASS: Record<string, string> = {
  Activity: 'activity',
  AppCompatActivity: 'activity',
  ReactActivity: 'activity',
  AppWidgetProvider: 'receiver',
  BroadcastReceiver: 'receiver',
  ContentProvider: 'provider',
  SmartspacerTargetProvider: 'provider',
  NotificationListenerService: 'service',
  Service: 'service',
};
const RECEIVERS_REGISTERED_IN_CODE = ['BroadcastSubscription', 'DeviceChangeReceiver'];

const manifest = parseXml(`${SOURCE_SET_DIRECTORY}/main/AndroidManifest.xml`);
const isRemoved = (element: Element) => element.getAttribute('tools:node') === 'remove';
const components = listElements(
  listElements(manifest, 'application')[0],
  'activity',
  'receiver',
  'service',
  'provider',
).filter(component => !isRemoved(component));

function getTagName(className: string): string | undefined {
  const superclassName = KOTLIN_CLASSES.find(kotlinClass => kotlinClass.name === className)?.superclassName;
  return TAG_NAMES_BY_PLATFORM_CLASS[className] ?? (superclassName && getTagName(superclassName));
}

function listComponentNames(attributeName: string, value: string): string[] {
  return components
    .filter(component => component.getAttribute(attributeName) === value)
    .map(getName)
    .sort();
}

function listPermissions(sourceSet: string): string[] {
  return listElements(parseXml(`${SOURCE_SET_DIRECTORY}/${sourceSet}/AndroidManifest.xml`), 'uses-permission')
    .filter(element => !isRemoved(element))
    .map(getName);
}

const allPermissions = ['main', 'play', 'direct'].flatMap(listPermissions);

test('the manifest declares exactly the Kotlin components, each with the tag of its class', () => {
  const expectedDeclarations = KOTLIN_CLASSES.filter(
    ({ name, isAbstract }) => getTagName(name) && !isAbstract && !RECEIVERS_REGISTERED_IN_CODE.includes(name),
  ).map(({ name, qualifiedName }) => `${getTagName(name)} ${qualifiedName}`);
  const declarations = components.map(component => `${component.tagName} ${PACKAGE_NAME}${getName(component)}`);
  expect(declarations.sort()).toEqual(expectedDeclarations.sort());
});

test('every component states whether it is exported', () => {
  expect(components.filter(component => !component.hasAttribute('android:exported')).map(getName)).toEqual([]);
});

test('a removed service is exempt from the lint check that would fail a release build', () => {
  const removedServices = listElements(manifest, 'service').filter(isRemoved);
  expect(removedServices.map(service => service.getAttribute('tools:ignore'))).toEqual(['Instantiatable']);
});

test('only the components that other apps start are exported', () => {
  expect(listComponentNames('android:exported', 'true')).toEqual([
    '.MainActivity',
    '.automation.AutomationReceiver',
    '.automation.PluginEditActivity',
    '.launcher.LauncherTargetProvider',
    '.widget.WidgetConfigureActivity',
  ]);
});

test('every component that uses RefreshScheduler runs in the scheduler process', () => {
  const userNames = components.map(getName).filter(name => {
    const kotlinClass = KOTLIN_CLASSES.find(({ qualifiedName }) => qualifiedName === PACKAGE_NAME + name)!;
    return kotlinClass.code.includes('RefreshScheduler.getInstance');
  });
  expect(userNames).not.toEqual([]);
  expect(listComponentNames('android:process', ':scheduler')).toEqual(expect.arrayContaining(userNames));
});

test('no component of the scheduler process uses React Native or the frame cache', () => {
  const schedulerNames = listComponentNames('android:process', ':scheduler').map(name => PACKAGE_NAME + name);
  const offendingClasses = KOTLIN_CLASSES.filter(
    ({ qualifiedName, code }) =>
      schedulerNames.includes(qualifiedName) && /com\.facebook|RefreshTaskRunner|WidgetHost/.test(code),
  );
  expect(offendingClasses.map(kotlinClass => kotlinClass.name)).toEqual([]);
});

test('the automation receiver filters the actions that Kotlin names', () => {
  const receiver = components.find(component => getName(component) === '.automation.AutomationReceiver')!;
  expect(listElements(receiver, 'action').map(getName).sort()).toEqual(
    findAll(KOTLIN_CODE, /ACTION_(?:SET_VARIABLE|FIRE_SETTING) = "(.+)"/g),
  );
});

test('every package that Kotlin looks up by name is visible', () => {
  const declarations = findAll(KOTLIN_CODE, /PACKAGE_NAMES? = (.+)/g).join();
  const packageNames = findAll(declarations, /"([\w.]+)"/g);
  expect(packageNames).not.toEqual([]);
  expect(listElements(manifest, 'package').map(getName)).toEqual(expect.arrayContaining(packageNames));
});

test('the manifest has the query that getDefaultSmsPackage requires', () => {
  const [queries] = listElements(manifest, 'queries');
  expect(listElements(queries, 'action').map(getName)).toContain('android.provider.Telephony.SMS_DELIVER');
});

test('every permission that the sources name is declared', () => {
  const adapterCode = listFiles('src/adapters/android', /(?<!\.test)\.ts$/)
    .map(readText)
    .join('\n');
  const usedPermissions = [
    ...findAll(KOTLIN_CODE, /Manifest\.permission\.(\w+)/g).map(name => `android.permission.${name}`),
    ...findAll(KOTLIN_CODE + adapterCode, /["']([\w.]+\.(?:permission\.|PERMISSION_)\w+)["']/g),
  ];
  expect(usedPermissions.filter(permission => !allPermissions.includes(permission))).toEqual([]);
});

test('every declared permission has its reason in the docs', () => {
  const docs = readText('docs/android.md');
  expect(allPermissions.filter(permission => !docs.includes(`\`${permission.split('.').pop()}\``))).toEqual([]);
});

test('the play flavour has no permission that Google Play restricts', () => {
  const restrictedPattern =
    /READ_CALL_LOG|READ_SMS|BACKGROUND_LOCATION|QUERY_ALL_PACKAGES|USE_EXACT_ALARM|IGNORE_BATTERY|EXTERNAL_STORAGE/;
  expect(['main', 'play'].flatMap(listPermissions).filter(name => restrictedPattern.test(name))).toEqual([]);
});

test('nothing takes a wake lock or sets a wake-up alarm', () => {
  expect(findAll(KOTLIN_CODE, /(WakeLock|_WAKEUP|AllowWhileIdle|setAlarmClock|HeadlessJsTaskService)/g)).toEqual([]);
});
