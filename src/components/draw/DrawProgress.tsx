import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/app/LightStatusBar';
import { RevealFooter } from '@/components/reveal/RevealFooter';
import { REVEAL_STYLES } from '@/components/reveal/revealStyles';
import { Scenery } from '@/components/reveal/Scenery';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { playSuccessHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { FADE_IN } from '@/ui/motion';
import { Text } from '@/ui/Text';

import { DrawAnimation } from './DrawAnimation';
import { TIMELINE_DURATION_MS } from './drawTimeline';

const REDUCED_MOTION_DURATION_MS = 800;
/** Reserved from the start, so that the gift keeps its position when the button appears. */
const FOOTER_HEIGHT = 80;
/** Keeps the title below the ornaments at the top of the scenery. */
const TITLE_OFFSET_RATIO = 0.07;
const COMPLETE_TITLE = 'Names are drawn';

function NextStepButton({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { id: groupId, mode, revealStyle } = group;
  const { participantId } = group.viewer;
  const colors = REVEAL_STYLES[revealStyle].button;
  if (mode === 'single') {
    return (
      <RevealFooter
        colors={colors}
        icon="phone-portrait-outline"
        label="Pass the phone"
        onPress={() => navigation.replace('PassThePhone', { groupId })}
      />
    );
  }
  if (participantId !== null) {
    return (
      <RevealFooter
        colors={colors}
        icon="gift-outline"
        label="Open my gift"
        onPress={() => navigation.replace('Reveal', { groupId, participantId })}
      />
    );
  }
  return (
    <RevealFooter
      colors={colors}
      icon="checkmark"
      label="Done"
      onPress={() => navigation.goBack()}
    />
  );
}

/** Plays the draw animation, and completes when it has ended and `isDrawn` is true. */
export function DrawProgress({ group, isDrawn }: { group: Group; isDrawn: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : TIMELINE_DURATION_MS;
  const [hasAnimationEnded, setHasAnimationEnded] = useState(false);
  const isComplete = isDrawn && hasAnimationEnded;

  useEffect(() => {
    const timer = setTimeout(() => setHasAnimationEnded(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  useEffect(() => {
    if (!isComplete) return;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(COMPLETE_TITLE);
  }, [isComplete]);

  const nextStep =
    group.mode === 'single'
      ? 'Now take turns to open your gifts.'
      : 'Everyone opens theirs on their own phone.';
  return (
    <View
      className="flex-1 px-5"
      style={{
        paddingTop: insets.top + 8,
        backgroundColor: REVEAL_STYLES[group.revealStyle].gradient[0],
      }}
    >
      <LightStatusBar />
      <Scenery styleId={group.revealStyle} variant="screen" isAnimated />
      <IconButton variant="glass" icon="close" label="Close" onPress={() => navigation.goBack()} />
      <Animated.View
        key={String(isComplete)}
        entering={FADE_IN}
        style={{ marginTop: height * TITLE_OFFSET_RATIO }}
      >
        <Text role="heading" variant="title" color="white" className="text-center">
          {isComplete ? COMPLETE_TITLE : 'Drawing names…'}
        </Text>
        <Text color="white" className="text-center">
          {isComplete ? nextStep : 'No peeking.'}
        </Text>
      </Animated.View>
      <DrawAnimation
        participants={group.participants}
        styleId={group.revealStyle}
        isComplete={isComplete}
      />
      <View style={{ minHeight: FOOTER_HEIGHT + insets.bottom }}>
        {isComplete && <NextStepButton group={group} />}
      </View>
    </View>
  );
}
