/** React Native's `AppState`, changed by the test. */
export function fakeAppState() {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(_type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    change(state) {
      appState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
  return appState;
}
