import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Makes `AppState` listeners work in the calling file. Returns the function that emits a state. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  beforeEach(() => {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  });
  return (state: AppStateStatus) =>
    act(async () => {
      AppState.currentState = state;
      listeners.forEach((listener) => listener(state));
    });
}
