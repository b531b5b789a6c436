import { LAUNCHER_HOST_ID, NOTIFICATION_HOST_ID } from '../../src/constants/hostIds';
import { findAll, KOTLIN_CODE, KOTLIN_DIRECTORY, KOTLIN_FILES, readText } from './androidProject';

function readKotlin(relativePath: string): string {
  return readText(`${KOTLIN_DIRECTORY}/${relativePath}`);
}

/** The string literals of an exported union type. */
function listUnionMembers(filePath: string, typeName: string): string[] {
  const code = readText(filePath).replace(/\/\*[^]*?\*\//g, '');
  return findAll(code.split(`export type ${typeName} =`)[1].split(';')[0], /'(\w+)'/g);
}

function listSerialNames(relativePath: string): string[] {
  return findAll(readKotlin(relativePath), /^ +[A-Z_]+\("(\w+)"\),$/gm);
}

test('Kotlin has the reserved host ids of TypeScript', () => {
  expect(KOTLIN_CODE).toContain(`const val NOTIFICATION_HOST_ID = ${NOTIFICATION_HOST_ID}\n`);
  expect(KOTLIN_CODE).toContain(`const val LAUNCHER_HOST_ID = ${LAUNCHER_HOST_ID}\n`);
});

test('Kotlin knows every refresh reason that it can send', () => {
  const names = [
    ...listUnionMembers('src/types/dependencies.ts', 'RefreshTrigger'),
    ...listUnionMembers('src/types/refresh.ts', 'RefreshReason'),
  ].filter(name => !['minute', 'day', 'interval', 'app'].includes(name));
  expect(listSerialNames('refresh/RefreshRequest.kt')).toEqual(names.sort());
});

test('Kotlin knows every action type', () => {
  const names = [...listUnionMembers('src/types/action.ts', 'ActionType'), 'openEditor'];
  expect(listSerialNames('action/TapAction.kt')).toEqual(names.sort());
});

test.each([
  ['frame/FrameJson.kt', ['frame', 'geometry', 'action']],
  ['scheduler/RefreshPlanStore.kt', ['refresh']],
])('%s reads only properties that TypeScript declares', (relativePath, typeFileNames) => {
  const typeCode = typeFileNames.map(name => readText(`src/types/${name}.ts`)).join();
  const readNames = findAll(readKotlin(relativePath), /\.get\w*\("(\w+)"\)/g);
  expect(readNames).not.toEqual([]);
  expect(findAll(typeCode, /readonly (\w+):/g)).toEqual(expect.arrayContaining(readNames));
});

test.each([
  ['root component', /getMainComponentName\(\): String = "(\w+)"/],
  ['headless task', /REFRESH_TASK_KEY = "(\w+)"/],
])('JavaScript registers the %s under the name that Kotlin starts', (_, pattern) => {
  expect(readText('src/registerApp.tsx')).toContain(`'${pattern.exec(KOTLIN_CODE)![1]}'`);
});

test('Gradle defines every BuildConfig field that Kotlin reads', () => {
  const definedNames = findAll(readText('android/app/build.gradle'), /buildConfigField "\w+", "(\w+)"/g);
  expect([...definedNames, 'VERSION_NAME']).toEqual(expect.arrayContaining(findAll(KOTLIN_CODE, /BuildConfig\.(\w+)/g)));
});

test("every import of the app's own Kotlin names a declaration of that package", () => {
  const declarationPattern = /^(?!private)(?:\w+ )*(?:class|interface|object|val|fun) (?:<.+?> )?(?:\w+\.)?(\w+)/gm;
  const declarations = KOTLIN_FILES.flatMap(({ packageName, code }) =>
    findAll(code, declarationPattern).map(name => `${packageName}.${name}`),
  );
  const imports = findAll(KOTLIN_CODE, /^import (app\.inlay\.widgets\.(?!specs\.|R$|BuildConfig$).+)/gm);
  expect(imports.filter(name => !declarations.includes(name))).toEqual([]);
});

test('R8 keeps the Java package of the installed React Native Skia', () => {
  const libraryBuildScript = readText('node_modules/@shopify/react-native-skia/android/build.gradle');
  const [packageName] = findAll(libraryBuildScript, /namespace "(.+)"/g);
  expect(readText('android/app/proguard-rules.pro')).toContain(`-keep class ${packageName}.** { *; }`);
});
