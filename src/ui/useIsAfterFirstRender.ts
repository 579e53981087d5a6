import { useDeferredValue } from 'react';

/**
 * False in a component's first render and true in a background render after it.
 * A screen starts its transition sooner if its costly decoration waits for that second render.
 */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}
