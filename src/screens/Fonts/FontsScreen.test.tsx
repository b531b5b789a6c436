import { screen } from '@testing-library/react-native';
import { readFontFile } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton } from '../../../test/support/userActions';
import { chooseFontDirectory } from '../../tasks/assets/scanFontDirectory';
import { FontsRow } from '../Settings/FontsRow';
import { FontsScreen } from './FontsScreen';

const FILES = [
  { name: 'mono.TTF', bytes: readFontFile('JetBrainsMono-Bold') },
  { name: 'broken.otf', bytes: new Uint8Array() },
];

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
  runtime.services.fontDirectory.queueDirectory({ name: 'My fonts', files: FILES });
});

test('choosing a directory lists its fonts', async () => {
  await renderComponent(runtime, <FontsScreen />);
  await pressButton('Choose a folder');
  expect(await screen.findByText('JetBrains Mono Bold')).toBeOnTheScreen();
  expect(screen.getByText('1 font added. 1 file couldn’t be used.')).toBeOnTheScreen();
});

test('an invalid file is named with the reason', async () => {
  await chooseFontDirectory(runtime);
  await renderComponent(runtime, <FontsScreen />);
  expect(await screen.findByText('broken.otf')).toBeOnTheScreen();
  expect(screen.getByText(/^Damaged or incomplete/)).toBeOnTheScreen();
});

test('a directory that cannot be opened is reported, and its fonts stay listed', async () => {
  await chooseFontDirectory(runtime);
  runtime.services.fontDirectory.state.update({ grantedUri: null });
  await renderComponent(runtime, <FontsScreen />);
  await pressButton('Rescan fonts folder');
  expect(await screen.findByText('Inlay can’t open this folder')).toBeOnTheScreen();
  expect(screen.getByText('JetBrains Mono Bold')).toBeOnTheScreen();
});

test('a full disk is reported', async () => {
  await renderComponent(runtime, <FontsScreen />);
  runtime.services.fileStore.state.update({ isDiskFull: true });
  await pressButton('Choose a folder');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('a rescan from Settings updates the count', async () => {
  await chooseFontDirectory(runtime);
  await renderComponent(runtime, <FontsRow />);
  runtime.services.fontDirectory.writeFile('new.ttf', readFontFile('Doto-Black'));
  await pressButton('Rescan fonts folder');
  expect(await screen.findByText('8 built in · 2 of yours')).toBeOnTheScreen();
});
