import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's own mock calls no listener.
jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

beforeEach(() => {
  AppState.currentState = 'active';
});

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach(listener => listener(state)));
}
