import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background, the app switcher or under a system prompt. */
export function useIsAppActive(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background' && appState !== 'inactive';
}
