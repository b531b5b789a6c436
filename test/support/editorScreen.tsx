import { screen } from '@testing-library/react-native';
import type { Template } from '../../src/types/template';
import type { TestRuntime } from './createTestRuntime';
import { placeTemplate } from './placeTemplate';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export async function openEditor(runtime: TestRuntime, templateId: string | null, hostId?: number) {
  await renderApp(runtime, 'Editor', { templateId, hostId });
  await screen.findByRole('tab', { name: 'Layers' });
}

/** Resolves to the widget's host id once the Editor shows it. */
export async function placeAndEdit(runtime: TestRuntime, template: Template) {
  const hostId = await placeTemplate(runtime, template);
  await openEditor(runtime, template.id, hostId);
  return hostId;
}

export async function saveTemplate() {
  await pressButton('Save');
  await screen.findByText(/· Saved$/);
}

/** The layer list's titles, from the top. */
export function listRowTitles() {
  return screen.getAllByLabelText(/^More for /).map(button => button.props.accessibilityLabel.replace('More for ', ''));
}
