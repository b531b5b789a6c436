import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findAll, KOTLIN_CLASSES, KOTLIN_DIRECTORY, listFiles, readText, ROOT_DIRECTORY } from './androidProject';

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = { boolean: 'Boolean', double: 'Double' };
const SPEC_NAMES = listFiles('src/adapters/android/specs', /^Native\w+\.ts$/).map(
  specPath => `${path.basename(specPath, '.ts')}Spec`,
);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'inlay-codegen-'));

/** Each abstract method as Kotlin declares it, for example `setEnabled(isEnabled: Boolean, promise: Promise)`. */
function listSpecSignatures(specCode: string): string[] {
  return [...specCode.matchAll(/public abstract [\w@ ]+ (\w+)\((.*)\);/g)].map(([, name, parameterList]) => {
    const parameters = [...parameterList.matchAll(/(@Nullable )?(\w+) (\w+)/g)].map(
      ([, nullable, type, parameterName]) =>
        `${parameterName}: ${KOTLIN_TYPES_BY_JAVA_TYPE[type] ?? type}${nullable ? '?' : ''}`,
    );
    return `${name}(${parameters.join(', ')})`;
  });
}

function listOverrideSignatures(moduleCode: string): string[] {
  return findAll(moduleCode, /override fun (\w+\([^)]*\))/g).map(signature =>
    signature.replace(/\(\s+/, '(').replace(/,\s+\)/, ')').replace(/\s+/g, ' '),
  );
}

beforeAll(() => execFileSync('bash', ['.ci/check-codegen', outputDirectory], { cwd: ROOT_DIRECTORY }));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('each spec has one Kotlin module, and each module has a spec', () => {
  const superclassNames = KOTLIN_CLASSES.map(kotlinClass => kotlinClass.superclassName);
  expect(superclassNames.filter(name => name.endsWith('Spec')).sort()).toEqual([...SPEC_NAMES].sort());
});

describe.each(SPEC_NAMES)('%s', specName => {
  const getModule = () => KOTLIN_CLASSES.find(kotlinClass => kotlinClass.superclassName === specName)!;
  const readSpec = () => readText(`${outputDirectory}/java/app/inlay/widgets/specs/${specName}.java`);

  test('the module overrides every generated method with the same parameters', () => {
    const specSignatures = listSpecSignatures(readSpec());
    expect(specSignatures).not.toEqual([]);
    expect(listOverrideSignatures(getModule().code)).toEqual(expect.arrayContaining(specSignatures));
  });

  test('the module has no promise method that the spec lacks', () => {
    const promiseSignatures = listOverrideSignatures(getModule().code).filter(text => text.endsWith('Promise)'));
    expect(listSpecSignatures(readSpec())).toEqual(expect.arrayContaining(promiseSignatures));
  });

  test('the module emits exactly the generated events', () => {
    expect(findAll(getModule().code, /\b(emitOn\w+)/g)).toEqual(findAll(readSpec(), /void (emitOn\w+)/g));
  });

  test('the package registers the module', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/InlayPackage.kt`)).toContain(`${specName}.NAME to ::${getModule().name},`);
  });
});
