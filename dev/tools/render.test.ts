import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodePixels, findPixels } from '../../test/support/pixels';

const directory = mkdtempSync(path.join(tmpdir(), 'inlay-render-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeJson(fileName: string, json: unknown) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, JSON.stringify(json));
  return filePath;
}

function runRender(name: string, layers: unknown, ...options: string[]) {
  const templatePath = writeJson(`${name}.json`, { id: name, name, widthDp: 100, heightDp: 20, layers });
  const outputPath = path.join(directory, `${name}.png`);
  const args = ['run', '-s', 'render', '--', templatePath, '--output', outputPath, ...options];
  return { ...spawnSync('npm', args, { encoding: 'utf8' }), outputPath };
}

test('draws the state at the given size and 3 pixels per dp', () => {
  const statePath = writeJson('state.json', {
    nowUtc: '2027-01-10T09:41:00Z',
    battery: { percent: 40, isCharging: false },
  });
  const bar = { id: 'bar', kind: 'progress', props: { value: '{batt.pct}', width: 100, isRounded: false } };
  const { outputPath } = runRender('bar', [bar], '--state', statePath, '--size', '200x40');
  expect(findPixels(decodePixels(readFileSync(outputPath, 'base64')))).toMatchObject({ left: 0, right: 240 });
});

test('draws several templates side by side in a gallery', () => {
  const secondPath = writeJson('second.json', { id: 'second', name: 'Second', widthDp: 170, heightDp: 75, layers: [] });
  const { outputPath } = runRender('first', [], secondPath);
  // Three cells by one, with a margin of 36 dp, at 1.5 pixels per dp.
  expect(decodePixels(readFileSync(outputPath, 'base64'))).toMatchObject({ width: 506, height: 221 });
});

test('prints a field error and still draws the frame', () => {
  const { status, stderr, outputPath } = runRender('error', [{ id: 'label', kind: 'text', props: { text: '$5/$' } }]);
  expect([status, stderr, existsSync(outputPath)]).toEqual([0, expect.stringContaining('label props.text'), true]);
});

test('exits with 1 and writes nothing for an invalid template', () => {
  const { status, stderr, outputPath } = runRender('invalid', 'not layers');
  expect([status, stderr, existsSync(outputPath)]).toEqual([1, expect.stringContaining('Not a template file'), false]);
});
