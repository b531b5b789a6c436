import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderEditorPanel } from '../../../../test/support/renderEditorPanel';
import { createTemplate } from '../../../../test/support/templates';
import { pressButton, typeText } from '../../../../test/support/userActions';
import { MAX_FIELD_LENGTH } from '../../../constants/limits';
import { COLORS } from '../../../constants/theme';
import type { ResultRole } from './describeResult';
import { ExpressionField } from './ExpressionField';
import { FieldScrollView } from './FieldScrollView';
import { useFieldEnvironment } from './useFieldEnvironment';

function Subject({ initialSource, role }: { initialSource: string; role: ResultRole }) {
  const [source, setSource] = useState(initialSource);
  return (
    <FieldScrollView>
      <ExpressionField
        label="Field"
        role={role}
        value={source}
        onChange={setSource}
        environment={useFieldEnvironment(null)}
      />
    </FieldScrollView>
  );
}

async function renderField(source: string, role: ResultRole = 'text') {
  await renderEditorPanel(<Subject initialSource={source} role={role} />, { template: createTemplate([]) });
}

const getInput = () => screen.getByLabelText('Field');

async function moveCursor(index: number) {
  await act(async () => {
    fireEvent(getInput(), 'focus');
    fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: index, end: index } } });
  });
}

test.each([
  ['text', '{time.now:HH:mm}', 'Shows 09:41'],
  ['number', '{widget.width} / 8', 'Currently 25'],
  ['number', '1 / 0', 'No value right now, so the default is used'],
  ['color', '$setAlpha("#FF0000", 0)$', 'Currently #00FF0000'],
  ['visibility', '1 > 2', 'Currently hidden'],
] as const)('the %s field %s says "%s"', async (role, source, expected) => {
  await renderField(source, role);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an error is underlined at its position', async () => {
  await renderField('{batt.pc} > 15', 'visibility');
  expect(screen.getByText('batt.pc', { includeHiddenElements: true })).toHaveStyle({
    color: COLORS.error,
    textDecorationLine: 'underline',
  });
});

test('the suggested fix replaces only the faulty name', async () => {
  await renderField('{batt.pc} > 15', 'visibility');
  await pressButton('Use batt.pct');
  expect(getInput()).toHaveDisplayValue('{batt.pct} > 15');
});

test('a key is inserted at the cursor, which then follows it', async () => {
  await renderField('ab');
  await moveCursor(1);
  await pressButton('Insert $');
  expect(getInput()).toHaveDisplayValue('a$b');
  expect(getInput().props.selection).toEqual({ start: 2, end: 2 });
});

test('typing leaves the cursor to the keyboard', async () => {
  await renderField('ab');
  await moveCursor(1);
  await pressButton('Insert $');
  await typeText('Field', 'a$1b');
  expect(getInput().props.selection).toBeUndefined();
});

test('a completion finishes the reference at the cursor', async () => {
  await renderField('{batt.te°');
  await moveCursor(8);
  await pressButton('Complete batt.temp');
  expect(getInput()).toHaveDisplayValue('{batt.temp}°');
});

test('the Variable browser inserts at the cursor', async () => {
  await renderField('At %');
  await moveCursor(3);
  await pressButton('Insert a value into Field');
  await typeText('Search values', 'batt.pct');
  await pressButton(/Level/);
  expect(getInput()).toHaveDisplayValue('At {batt.pct}%');
});

test('text past the length limit is refused with a message, and the source is kept', async () => {
  await renderField('kept');
  await typeText('Field', 'x'.repeat(MAX_FIELD_LENGTH + 1));
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 8192 characters/);
  expect(getInput()).toHaveDisplayValue('kept');
});
