import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const MOVING_OFFSET = 16;
const COVERED_OFFSET = 72;

/** How far `GroupHero` has scrolled under `HeroBar`. */
export type HeroPosition = 'top' | 'moving' | 'covered';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

function getHeroPosition(scrollOffset: number): HeroPosition {
  if (scrollOffset > COVERED_OFFSET) return 'covered';
  return scrollOffset > MOVING_OFFSET ? 'moving' : 'top';
}

/** Returns the hero's position and the list's `onScroll` handler that tracks it. */
export function useHeroPosition(): [HeroPosition, ScrollHandler] {
  const [position, setPosition] = useState<HeroPosition>('top');
  return [position, (event) => setPosition(getHeroPosition(event.nativeEvent.contentOffset.y))];
}
