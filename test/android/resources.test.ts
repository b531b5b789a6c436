import path from 'node:path';
import { COLORS } from '../../src/constants/theme';
import {
  findAll,
  KOTLIN_CLASSES,
  KOTLIN_CODE,
  listElements,
  listFiles,
  parseXml,
  readText,
  RESOURCE_DIRECTORY,
  SOURCE_SET_DIRECTORY,
} from './androidProject';

const REMOTE_VIEWS_CLASSES = ['FrameLayout', 'ImageView', 'LinearLayout', 'RelativeLayout', 'TextView'];

const resourcePaths = listFiles(RESOURCE_DIRECTORY, /\.\w+$/);
const xmlPaths = resourcePaths.filter(filePath => filePath.endsWith('.xml'));
const xmlText = [...xmlPaths, `${SOURCE_SET_DIRECTORY}/main/AndroidManifest.xml`].map(readText).join('\n');

/** Each as `type/name`. */
function listDefinitions(filePath: string): string[] {
  const type = path.basename(path.dirname(filePath)).split('-')[0];
  if (type !== 'values') return [`${type}/${path.parse(filePath).name}`];
  return listElements(parseXml(filePath), 'bool', 'color', 'string', 'style').map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

const definitions = [...resourcePaths.flatMap(listDefinitions), ...findAll(xmlText, /"@\+(id\/\w+)"/g)];
const references = [
  ...findAll(KOTLIN_CODE, /(?<![\w.])R\.(\w+\.\w+)/g).map(reference => reference.replace('.', '/')),
  // Names with the prefix abc_ belong to AppCompat.
  ...findAll(xmlText, /[">]@(\w+\/(?!abc_)\w+)/g),
];

test.each(xmlPaths)('%s is well formed', xmlPath => {
  expect(() => parseXml(xmlPath)).not.toThrow();
});

test('every referenced resource is defined', () => {
  expect(references.filter(reference => !definitions.includes(reference))).toEqual([]);
});

test('every defined resource is referenced', () => {
  expect(definitions.filter(definition => !references.includes(definition))).toEqual([]);
});

test('no string has an apostrophe or a quotation mark, which the resource compiler needs escaped', () => {
  const strings = xmlPaths.flatMap(xmlPath => listElements(parseXml(xmlPath), 'string'));
  expect(strings.map(element => element.textContent).filter(text => /(?<!\\)['"]/.test(text!))).toEqual([]);
});

test('widget layouts use only classes that RemoteViews can inflate', () => {
  const layouts = xmlPaths.filter(xmlPath => xmlPath.includes('/layout/widget_')).map(readText);
  expect(findAll(layouts.join(), /<([A-Za-z][\w.]*)/g)).toEqual(REMOTE_VIEWS_CLASSES);
});

test('native colours equal the theme tokens of the same name', () => {
  const colors = listElements(parseXml(`${RESOURCE_DIRECTORY}/values/colors.xml`), 'color')
    .map(element => [
      element.getAttribute('name')!.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
      element.textContent,
    ])
    .filter(([name]) => name !== 'ripple');
  expect(COLORS).toMatchObject(Object.fromEntries(colors));
});

describe.each(xmlPaths.filter(xmlPath => xmlPath.includes('/xml/widget_')))('%s', xmlPath => {
  const getAttribute = (name: string) => parseXml(xmlPath).getAttribute(`android:${name}`);

  test('names an existing configure activity', () => {
    expect(KOTLIN_CLASSES.map(kotlinClass => kotlinClass.qualifiedName)).toContain(getAttribute('configure'));
  });

  test('has a preview layout that shows its preview image', () => {
    const layout = parseXml(`${RESOURCE_DIRECTORY}/${getAttribute('previewLayout')!.slice(1)}.xml`);
    expect(layout.getAttribute('android:src')).toBe(getAttribute('previewImage'));
  });

  test('has no periodic update, which would wake the device', () => {
    expect(getAttribute('updatePeriodMillis')).toBe('0');
  });

  test('is offered on the home screen and the lock screen', () => {
    expect(getAttribute('widgetCategory')).toBe('home_screen|keyguard');
  });
});

describe('backup rules', () => {
  const listRules = (parent: Parameters<typeof listElements>[0]) =>
    listElements(parent, 'include', 'exclude').map(rule => `${rule.tagName} ${rule.getAttribute('path')}`);
  const rules = listRules(parseXml(`${RESOURCE_DIRECTORY}/xml/backup_rules.xml`));

  test('are the same on every Android version', () => {
    const extractionRules = parseXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
    expect(listElements(extractionRules, 'cloud-backup', 'device-transfer').map(listRules)).toEqual([rules, rules]);
  });

  test('exclude paths that the repositories use', () => {
    const definitionCode = listFiles('src/storage/definitions', /\.ts$/).map(readText).join();
    const excludedNames = findAll(rules.join('\n'), /^exclude data\/([\w.]+)/gm);
    expect(excludedNames.filter(name => definitionCode.includes(`'${name}'`))).toEqual(['entitlement.json', 'weather']);
  });
});
