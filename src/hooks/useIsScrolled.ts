import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLL_THRESHOLD = 24;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns whether a list has left its top, and the `onScroll` handler that tracks it. */
export function useIsScrolled(): [boolean, ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    isScrolled,
    (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD),
  ];
}
