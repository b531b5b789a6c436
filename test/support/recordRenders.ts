import { act, screen } from '@testing-library/react-native';

function listComponents() {
  return screen.UNSAFE_root.findAll(instance => typeof instance.type !== 'string');
}

/** Resolves to the components that `action` mounted or that their parent rendered again: those with a new props object. */
export async function recordRenders(action: () => void) {
  const previousProps = new Set(listComponents().map(instance => instance.props));
  await act(async () => action());
  return listComponents().filter(instance => !previousProps.has(instance.props));
}
