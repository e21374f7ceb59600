import { AppState } from 'react-native';
import { subscribeToForeground } from './foreground';

test('the listener gets foreground and background changes, and not the inactive state', () => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  for (const state of ['inactive', 'background', 'active'] as const) emitState?.(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
