import { screen } from '@testing-library/react-native';
import { renderEditorPanel } from '../../../../test/support/renderEditorPanel';
import { createTemplate } from '../../../../test/support/templates';
import { pressButton, pressControl, typeText } from '../../../../test/support/userActions';
import { CustomiseTab } from './CustomiseTab';

const ACCENT = { name: 'accent', label: 'Accent', type: 'color', value: '#FF112233' };
const FAINT = { name: 'faint', type: 'formula', value: '$setAlpha({var.accent}, 0.2)$' };
const TITLE = { name: 'title', label: 'Title', type: 'text', value: 'Trip' };
const TARGET = { name: 'target', label: 'Date', type: 'date', value: '2027-03-05' };

async function renderTab(variables: object[]) {
  const template = createTemplate([{ id: 'time', kind: 'text', name: 'Time', color: '{var.accent}' }], { variables });
  const { getTemplate } = await renderEditorPanel(<CustomiseTab />, { template });
  return { getTemplate, getFirstValue: () => getTemplate().variables[0]!.value };
}

async function openVariableMenu(label: string) {
  await pressButton('Edit variables');
  await pressButton(`Options for ${label}`);
}

test('one tap on a swatch recolours the template', async () => {
  const { getFirstValue } = await renderTab([ACCENT]);
  await pressControl('radio', 'Red');
  expect(getFirstValue()).toBe('#FFFF5D5D');
});

test('no formula or name shows until the variables are edited', async () => {
  await renderTab([ACCENT, FAINT]);
  expect(screen.queryByText(/var\./, { includeHiddenElements: true })).toBeNull();
  await pressButton('Edit variables');
  expect(screen.getByLabelText('{var.faint}')).toHaveDisplayValue(FAINT.value);
});

test('a text variable is stored as it is typed', async () => {
  const { getFirstValue } = await renderTab([TITLE]);
  await typeText('Title', 'Save $5 {now}');
  expect(getFirstValue()).toBe('Save $5 {now}');
});

test('the empty state leads to the first variable', async () => {
  const { getTemplate } = await renderTab([]);
  await pressButton('Add a variable');
  await pressControl('radio', 'Switch');
  await typeText('Label', 'Show date');
  await pressButton('Add');
  expect(getTemplate().variables).toEqual([{ name: 'showDate', label: 'Show date', type: 'boolean', value: true }]);
});

test('a slider range must not be empty', async () => {
  const { getTemplate } = await renderTab([]);
  await pressButton('Add a variable');
  await pressControl('radio', 'Number');
  await typeText('Label', 'Gap');
  await typeText('Slider to', '-1');
  await pressButton('Add');
  expect(screen.getByText('Enter more than 0.')).toBeOnTheScreen();
  expect(getTemplate().variables).toEqual([]);
});

describe('the date picker', () => {
  test('sets a date with a time', async () => {
    const { getFirstValue } = await renderTab([TARGET]);
    await pressButton('Date: 5 March 2027');
    await pressButton('Next month');
    await pressControl('radio', '20 April');
    await typeText('Time', '18,30');
    await pressButton('Set date');
    expect(getFirstValue()).toBe('2027-04-20T18:30');
  });

  test('sets a yearly date', async () => {
    const { getFirstValue } = await renderTab([TARGET]);
    await pressButton(/^Date:/);
    await pressControl('radio', 'Every year');
    await pressButton('Set date');
    expect(getFirstValue()).toBe('03-05');
  });

  test('is no edit if the date is unchanged', async () => {
    const { getTemplate } = await renderTab([TARGET]);
    const template = getTemplate();
    await pressButton(/^Date:/);
    await pressButton('Set date');
    expect(getTemplate()).toBe(template);
  });

  test('refuses an impossible time', async () => {
    const { getFirstValue } = await renderTab([TARGET]);
    await pressButton(/^Date:/);
    await typeText('Time', '25');
    await pressButton('Set date');
    expect(screen.getByText(/^Enter a time/)).toBeOnTheScreen();
    expect(getFirstValue()).toBe(TARGET.value);
  });
});

describe('a variable’s menu', () => {
  test('renames it together with its references', async () => {
    const { getTemplate } = await renderTab([ACCENT]);
    await openVariableMenu('Accent');
    await pressButton('Rename');
    await typeText('Name in formulas', 'tint');
    await pressButton('Apply');
    expect(getTemplate()).toMatchObject({ variables: [{ name: 'tint' }], layers: [{ color: '{var.tint}' }] });
  });

  test('refuses a name that is taken', async () => {
    await renderTab([ACCENT, TITLE]);
    await openVariableMenu('Accent');
    await pressButton('Rename');
    await typeText('Name in formulas', 'Title');
    await pressButton('Apply');
    expect(screen.getByText('There is already a variable called Title.')).toBeOnTheScreen();
  });

  test('moves it down', async () => {
    const { getTemplate } = await renderTab([ACCENT, TITLE]);
    await openVariableMenu('Accent');
    await pressButton('Move down');
    expect(getTemplate().variables.map(({ name }) => name)).toEqual(['title', 'accent']);
  });

  test('does not move it past a formula that reads it', async () => {
    await renderTab([ACCENT, FAINT]);
    await openVariableMenu('Accent');
    expect(screen.getByRole('button', { name: /^Move down/ })).toBeDisabled();
  });

  test('says what uses it before deleting', async () => {
    await renderTab([ACCENT, FAINT]);
    await openVariableMenu('Accent');
    await pressButton('Delete');
    expect(screen.getByText('Time · Colour')).toBeOnTheScreen();
    expect(screen.getByText('1 formula will show an error')).toBeOnTheScreen();
  });
});

describe('a variable that a computed reference selects', () => {
  const VARIABLES = [
    { ...ACCENT, name: 'accent1' },
    { name: 'choice', label: 'Choice', type: 'number', value: 1 },
    { name: 'accent', type: 'formula', value: '{var.accent{var.choice}}' },
  ];

  test('keeps its name', async () => {
    const { getTemplate } = await renderTab(VARIABLES);
    await openVariableMenu('Accent');
    await pressButton('Rename');
    await typeText('Name in formulas', 'tint');
    await pressButton('Apply');
    expect(screen.getByText(/^var.accent builds the name accent1 from parts/)).toBeOnTheScreen();
    expect(getTemplate().variables[0]!.name).toBe('accent1');
  });

  test('names that formula before it is deleted', async () => {
    await renderTab(VARIABLES);
    await openVariableMenu('Accent');
    await pressButton('Delete');
    expect(screen.getByText('1 formula may lose a value')).toBeOnTheScreen();
  });
});
