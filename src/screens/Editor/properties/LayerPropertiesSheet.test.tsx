import { act, fireEvent, screen } from '@testing-library/react-native';
import { addBitmap, createImageFile, listBitmapFiles } from '../../../../test/support/assetFiles';
import { createTestRuntime } from '../../../../test/support/createTestRuntime';
import { renderEditorPanel } from '../../../../test/support/renderEditorPanel';
import { createTemplate } from '../../../../test/support/templates';
import { pressButton, pressControl, typeText } from '../../../../test/support/userActions';
import { getApplicableProperties, LAYER_KINDS } from '../../../engine/template/layerProperties';
import { LayerPropertiesSheet } from './LayerPropertiesSheet';

const ACCENT = { name: 'accent', label: 'Accent', type: 'color', value: '#FF112233' };

async function renderSheet(layer: object, variables: object[] = []) {
  const template = createTemplate([{ id: 'layer', kind: 'text', ...layer }], { variables });
  const editor = await renderEditorPanel(<LayerPropertiesSheet layerId="layer" onClose={jest.fn()} />, { template });
  return { ...editor, getLayer: () => editor.getTemplate().layers[0]! };
}

const openSourceMenu = (label: string) => pressButton(`${label}: value, formula or variable`);

test.each(LAYER_KINDS)('every property of a %s layer has a control', async kind => {
  const { getLayer } = await renderSheet({ kind, gradient: {}, shadow: {} });
  for (const [index, section] of ['content', 'style', 'position'].entries()) {
    await act(async () => fireEvent.press(screen.getAllByRole('tab')[index]!));
    const labels = getApplicableProperties(getLayer()).flatMap(property =>
      property.section === section ? [property.label] : [],
    );
    expect(labels.filter(label => screen.queryAllByLabelText(new RegExp(`^${label}(:|$)`)).length === 0)).toEqual([]);
  }
});

test('the title renames the layer', async () => {
  const { getLayer } = await renderSheet({ name: 'Time' });
  await pressButton('Rename Time');
  await typeText('Name', 'Clock');
  await pressButton('Rename');
  expect(getLayer().name).toBe('Clock');
});

describe('replacing a bitmap', () => {
  async function replaceBitmap(bytes: Uint8Array) {
    const runtime = createTestRuntime();
    const originalFile = await addBitmap(runtime);
    const template = createTemplate([{ id: 'layer', kind: 'bitmap', props: { file: originalFile } }]);
    const sheet = <LayerPropertiesSheet layerId="layer" onClose={jest.fn()} />;
    const editor = await renderEditorPanel(sheet, { template }, runtime);
    runtime.services.imagePicker.queueFile({ name: 'photo.png', bytes });
    await pressButton(/Replace picture/);
    const getFile = () => (editor.getTemplate().layers[0]!.props as { file: string }).file;
    return { ...editor, runtime, originalFile, getFile };
  }

  test('stores the picked image and names it in the layer', async () => {
    const { runtime, originalFile, getFile } = await replaceBitmap(createImageFile('PNG', 16, 12));
    expect(getFile()).not.toBe(originalFile);
    expect(await listBitmapFiles(runtime)).toContain(getFile());
  });

  test('can be undone', async () => {
    const { originalFile, getFile, undoEdit } = await replaceBitmap(createImageFile('PNG', 16, 12));
    await undoEdit();
    expect(getFile()).toBe(originalFile);
  });

  test('with a file that is not an image keeps the bitmap and gives the reason', async () => {
    const { originalFile, getFile } = await replaceBitmap(new Uint8Array([1, 2, 3]));
    expect(getFile()).toBe(originalFile);
    expect(screen.getByText(/isn’t a PNG or JPG/)).toBeOnTheScreen();
  });
});

describe('a number', () => {
  test('accepts a minus sign and a decimal comma, which stay as typed', async () => {
    const { getLayer } = await renderSheet({});
    await pressControl('tab', 'Position');
    await typeText('X', '-12,5');
    expect(getLayer().x).toBe(-12.5);
    expect(screen.getByLabelText('X')).toHaveDisplayValue('-12,5');
  });

  test('is refused outside its bounds, in the unit that is shown', async () => {
    const { getLayer } = await renderSheet({});
    await pressControl('tab', 'Style');
    await typeText('Opacity', '150');
    expect(screen.getByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
    expect(getLayer().opacity).toBe(1);
  });

  test('is undone in one step after a drag', async () => {
    const { getLayer, undoEdit } = await renderSheet({ props: { size: 20 } });
    for (const size of [30, 40]) fireEvent(screen.getByLabelText('Size slider'), 'valueChange', size);
    expect(getLayer().props).toMatchObject({ size: 40 });
    await undoEdit();
    expect(getLayer().props).toMatchObject({ size: 20 });
  });

  test('shows the restored value when typing is undone', async () => {
    const { undoEdit } = await renderSheet({ props: { size: 20 } });
    await typeText('Size', '33');
    await undoEdit();
    expect(screen.getByLabelText('Size')).toHaveDisplayValue('20');
  });
});

describe('switching the source of a value', () => {
  test('to a formula keeps the value', async () => {
    await renderSheet({ props: { size: 20 } });
    await openSourceMenu('Size');
    await pressControl('radio', /^Formula/);
    expect(screen.getByText('Currently 20')).toBeOnTheScreen();
  });

  test('to a fixed value says what replaces the formula', async () => {
    const { getLayer } = await renderSheet({ props: { size: '{widget.height} / 4' } });
    await openSourceMenu('Size');
    await pressControl('radio', /Replaces the formula with 25/);
    expect(getLayer().props).toMatchObject({ size: 25 });
  });

  test('never happens while a formula is typed', async () => {
    await renderSheet({ props: { size: '2 * 3' } });
    await typeText('Size', '2');
    expect(screen.queryByLabelText('Size slider')).toBeNull();
  });
});

describe('a linked property', () => {
  test('edits its variable', async () => {
    const { getLayer, getTemplate } = await renderSheet({ color: '{var.accent}' }, [ACCENT]);
    await pressControl('tab', 'Style');
    await pressControl('radio', 'Blue');
    expect(getTemplate().variables[0]!.value).toBe('#FF4DA3FF');
    expect(getLayer().color).toBe('{var.accent}');
  });

  test('keeps its value when it is unlinked', async () => {
    const { getLayer } = await renderSheet({ color: '{var.accent}' }, [ACCENT]);
    await pressControl('tab', 'Style');
    await pressButton('Accent');
    await pressControl('radio', /^Unlink/);
    expect(getLayer().color).toBe('#FF112233');
  });

  test('can use an existing variable', async () => {
    const { getLayer } = await renderSheet({}, [ACCENT]);
    await pressControl('tab', 'Style');
    await openSourceMenu('Colour');
    await pressControl('radio', /^Accent/);
    expect(getLayer().color).toBe('{var.accent}');
  });

  test('can use a new variable, which starts with its value and range', async () => {
    const { getLayer, getTemplate } = await renderSheet({ props: { size: 20 } });
    await openSourceMenu('Size');
    await pressButton(/^New variable/);
    await typeText('Label', 'Clock size');
    await pressButton('Add and link');
    expect(getTemplate().variables).toEqual([
      { name: 'clockSize', label: 'Clock size', type: 'number', value: 20, min: 6, max: 160 },
    ]);
    expect(getLayer().props).toMatchObject({ size: '{var.clockSize}' });
  });
});

test('the colour picker takes a hex code with alpha', async () => {
  const { getLayer } = await renderSheet({});
  await pressControl('tab', 'Style');
  await pressButton('Colour picker');
  await typeText('Colour hex code', '80ff0000');
  expect(getLayer().color).toBe('#80FF0000');
});

test('a gradient starts from the colour of the layer', async () => {
  const { getLayer } = await renderSheet({ color: '#FF112233' });
  await pressControl('tab', 'Style');
  await pressControl('radio', 'Gradient');
  expect(getLayer()).toMatchObject({ gradient: { startColor: '#FF112233' } });
});

test('a missing font has a notice', async () => {
  await renderSheet({ props: { font: 'gone' } });
  expect(screen.getByText(/“gone” isn’t on this phone/)).toBeOnTheScreen();
});

test('an icon takes the set and the binding of its new mode', async () => {
  const { getLayer } = await renderSheet({ kind: 'icon' });
  await pressControl('radio', 'Battery');
  expect(getLayer().props).toMatchObject({ mode: 'battery', set: 'battery-outline', binding: '{batt.pct}' });
});

test('a static icon is found by searching', async () => {
  const { getLayer } = await renderSheet({ kind: 'icon' });
  await pressButton('Icon: Star');
  await typeText('Search icons', 'Outline heart');
  await pressControl('radio', 'Heart outline');
  expect(getLayer().props).toMatchObject({ binding: 'heart-outline' });
});

test('a formula of a series reads its counter', async () => {
  await renderSheet({ kind: 'series' });
  await pressButton('Add a formula');
  await typeText('Name in formulas', 'next');
  await pressButton('Add');
  await typeText('{var.next}', '${i} + 1$');
  expect(screen.getByText('Currently 2')).toBeOnTheScreen();
});
