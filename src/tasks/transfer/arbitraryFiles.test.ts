import fc from 'fast-check';
import { zipSync } from 'fflate';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { createTemplate } from '../../../test/support/templates';
import {
  copyStoredFiles,
  EXAMPLE_THEME_FILES,
  exportFile,
  findTemplate,
  fromJsonBytes,
  importFile,
  installFile,
  toJsonBytes,
  zipExampleTheme,
} from '../../../test/support/transfer';
import { listTemplateRequirements } from '../../engine/transfer/listTemplateRequirements';
import { listLocationIds } from '../../engine/transfer/templateLocations';

/** For each property. A longer run: TRANSFER_RUN_COUNT=4000 TRANSFER_SEED=2 npx jest arbitraryFiles */
const RUN_COUNT = Number(process.env.TRANSFER_RUN_COUNT ?? 60);
const SEED = Number(process.env.TRANSFER_SEED ?? 1);
const OPTIONS = { numRuns: RUN_COUNT, seed: SEED };
jest.setTimeout(20_000 + RUN_COUNT * 200);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('{batt.pct}%', '$5/$', '{wx.loc2.temp}', '{var.name}', '__proto__', 'constructor', '../x.png', ''),
);
const numberArbitrary = fc.oneof(
  fc.integer({ min: -500, max: 500 }).map(value => value / 8),
  textArbitrary,
);
const { layer: layerArbitrary } = fc.letrec(tie => ({
  layer: fc.record({
    kind: fc.constantFrom('text', 'shape', 'bitmap', 'icon', 'progress', 'group', 'series'),
    name: textArbitrary,
    x: numberArbitrary,
    isHidden: fc.boolean(),
    visibleExpr: textArbitrary,
    tapAction: fc.option(fc.record({ type: fc.constantFrom('openApp', 'automationTask'), target: textArbitrary })),
    props: fc.record({
      text: textArbitrary,
      font: textArbitrary,
      file: textArbitrary,
      set: textArbitrary,
      width: numberArbitrary,
      count: fc.integer({ min: 1, max: 2 }),
      children: fc.oneof({ maxDepth: 3 }, fc.constant([]), fc.array(tie('layer'), { maxLength: 3 })),
    }),
  }),
}));

function assignIds(layers, prefix) {
  return layers.map((layer, index) => ({
    ...layer,
    id: prefix + index,
    props: { ...layer.props, children: assignIds(layer.props.children, `${prefix}${index}.`) },
  }));
}

const byteEditsArbitrary = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.nat(4),
    bytes: fc.uint8Array({ maxLength: 4 }),
    isOverwrite: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Every second edit falls in the first or last 2 KB, where the structure of a file is. */
function editBytes(original, edits) {
  return edits.reduce((bytes, { position, deleteCount, bytes: insertedBytes, isOverwrite }) => {
    const edgeIndex = (bytes.length + (position % 4096) - 2048) % bytes.length;
    const index = position % 2 === 0 ? edgeIndex : position % bytes.length;
    const end = index + (isOverwrite ? insertedBytes.length : deleteCount);
    return new Uint8Array(Buffer.concat([bytes.subarray(0, index), insertedBytes, bytes.subarray(end)]));
  }, original);
}

const jsonEditArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  value: fc.oneof(fc.jsonValue({ maxDepth: 2 }), textArbitrary, fc.constant(undefined)),
});

/** Replaces or removes one value, at any depth. */
function editJson(bytes, { position, value }) {
  const json = fromJsonBytes(bytes);
  const listSlots = node =>
    node && typeof node === 'object' ? Object.keys(node).flatMap(key => [[node, key], ...listSlots(node[key])]) : [];
  const slots = listSlots(json);
  const [parent, key] = slots[position % slots.length];
  parent[key] = value;
  return toJsonBytes(json);
}

async function expectStoredOrUnchanged(storeFile, bytes) {
  const runtime = createTestRuntime();
  const result = await storeFile(runtime, bytes);
  if (result.type === 'refused') return expect([...copyStoredFiles(runtime).keys()]).toEqual([]);
  // The review sheet lists both for every file that is read.
  const templates = await runtime.repositories.templates.readAll();
  expect(() => [listLocationIds(templates), listTemplateRequirements(templates)]).not.toThrow();
}

let templateFile;
beforeAll(async () => {
  const author = createTestRuntime();
  await installFile(author);
  templateFile = await exportFile(author, await findTemplate(author, 'Low sun'));
});

test('any template is identical after a round trip, apart from its id', () =>
  fc.assert(
    fc.asyncProperty(textArbitrary, fc.array(layerArbitrary, { maxLength: 4 }), async (name, layers) => {
      const runtime = createTestRuntime();
      const template = createTemplate(assignIds(layers, 'layer'), { name: `Design ${name}` });
      const { template: imported } = await importFile(runtime, await exportFile(runtime, template));
      expect(imported).toEqual({ ...template, id: imported.id });
    }),
    OPTIONS,
  ));

test('a template file with changed bytes is imported or refused', () =>
  fc.assert(
    fc.asyncProperty(byteEditsArbitrary, edits => expectStoredOrUnchanged(importFile, editBytes(templateFile, edits))),
    OPTIONS,
  ));

test('a template file with a changed value is imported or refused', () =>
  fc.assert(
    fc.asyncProperty(jsonEditArbitrary, edit => expectStoredOrUnchanged(importFile, editJson(templateFile, edit))),
    OPTIONS,
  ));

test('a package with changed bytes is installed or refused', () => {
  const zip = zipExampleTheme();
  return fc.assert(
    fc.asyncProperty(byteEditsArbitrary, edits => expectStoredOrUnchanged(installFile, editBytes(zip, edits))),
    OPTIONS,
  );
});

test('a package with a changed entry is installed or refused', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(EXAMPLE_THEME_FILES).sort()),
      jsonEditArbitrary,
      byteEditsArbitrary,
      (path, jsonEdit, byteEdits) => {
        const original = EXAMPLE_THEME_FILES[path];
        const bytes = path.endsWith('.json') ? editJson(original, jsonEdit) : editBytes(original, byteEdits);
        return expectStoredOrUnchanged(installFile, zipSync({ ...EXAMPLE_THEME_FILES, [path]: bytes }, { level: 0 }));
      },
    ),
    OPTIONS,
  ));
