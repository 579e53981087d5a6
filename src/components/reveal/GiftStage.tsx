import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { OpenMethod } from '@/hooks/useReveal';
import { Text } from '@/ui/Text';

import { OpeningGift } from './OpeningGift';
import type { RevealStyle } from './revealStyles';
import { type HoldStatus, useGiftHold } from './useGiftHold';

const OPEN_LABEL = 'Open gift';
const OPEN_ACTIONS = [{ name: 'activate', label: OPEN_LABEL }];
/** The stage does not scroll, because a scroll view would compete with the hold. */
const MAX_FONT_SCALE = 1.3;
const MAX_DISPLAY_NAME_LENGTH = 12;

const HINTS: Record<HoldStatus | 'loading', string> = {
  loading: 'Wrapping your gift…',
  idle: 'Hold the gift to open it',
  holding: 'Here it comes…',
  releasedEarly: 'Keep holding',
};

interface GiftStageProps {
  style: RevealStyle;
  giverName: string;
  /** The line below the hint. */
  note: string;
  isLoading: boolean;
  isOpen: boolean;
  onOpen(method: OpenMethod): void;
}

/** The giver's name, the gift to hold and its hint. The gift is at the center of the screen. */
export function GiftStage({
  style,
  giverName,
  note,
  isLoading,
  isOpen,
  onOpen,
}: GiftStageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = 2 * Math.round(Math.min(width * 0.82, height * 0.4, 380) / 2);
  const isEnabled = !isLoading && !isOpen;
  const { gesture, status, openWithoutHold, progress, pressure, burst } = useGiftHold(
    isEnabled,
    onOpen,
  );
  const textStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.25], [1, 0], 'clamp'),
  }));

  const textProps = {
    color: 'white',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    className: 'text-center',
  } as const;
  return (
    <View
      aria-hidden={isOpen}
      testID="giftStage"
      style={[styles.stage, { pointerEvents: isOpen ? 'none' : 'auto' }]}
    >
      <Animated.View style={[styles.title, { paddingBottom: height * 0.02 }, textStyle]}>
        <View accessible role="heading">
          <Text {...textProps}>This one’s for</Text>
          <Text
            variant={giverName.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display'}
            {...textProps}
          >
            {giverName}
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={OPEN_LABEL}
          aria-disabled={!isEnabled}
          accessibilityActions={OPEN_ACTIONS}
          onAccessibilityAction={openWithoutHold}
          onAccessibilityTap={openWithoutHold}
        >
          <OpeningGift {...{ style, size, progress, pressure, burst }} />
        </View>
      </GestureDetector>
      <Animated.View style={[styles.hint, { paddingTop: height * 0.015 }, textStyle]}>
        <Text aria-live="polite" variant="barTitle" {...textProps}>
          {HINTS[isLoading ? 'loading' : status]}
        </Text>
        <Text variant="secondary" {...textProps}>
          {status === 'releasedEarly' ? 'It opens when the ring is full' : note}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  title: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end', paddingHorizontal: 28 },
  hint: { flex: 1, alignSelf: 'stretch', gap: 4, paddingHorizontal: 28 },
});
