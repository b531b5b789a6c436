import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

// The fakes use no timer and no I/O, so each action resolves after the reads, writes and refreshes that it causes.

/** Of several matches, presses the last: the one in the front sheet. */
export async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(controls.at(-1)!);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressText(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}
