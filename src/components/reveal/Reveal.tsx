import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/app/ErrorState';
import { LightStatusBar } from '@/components/app/LightStatusBar';
import { useReveal } from '@/hooks/useReveal';
import type { Group, Participant } from '@/lib/domain/types';
import { IconButton } from '@/ui/IconButton';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

import { Confetti } from './confetti/Confetti';
import { BOW_OVERHANG } from './FlipCard';
import { GiftStage } from './GiftStage';
import { MatchCard } from './MatchCard';
import { RevealCover } from './RevealCover';
import { RevealFooter } from './RevealFooter';
import { REVEAL_STYLES } from './revealStyles';
import { Scenery } from './Scenery';
import { OPENING } from './timeline';

interface RevealProps {
  group: Group;
  giver: Participant;
  onClose(): void;
}

/** One giver's reveal of the group's current draw: the gift, the card, then the cover. */
export function Reveal({ group, giver, onClose }: RevealProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const reveal = useReveal(group, giver.id);
  const { shownMatch, hideCount } = reveal;
  const style = REVEAL_STYLES[group.revealStyle];
  const isPhoneShared = group.mode === 'single';

  if (reveal.error) {
    return (
      <Screen header={<ScreenHeader title={group.name} />}>
        <ScreenScroll>
          <ErrorState
            title="Couldn’t fetch your gift"
            error={reveal.error}
            onRetry={reveal.retry}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <View className="flex-1 overflow-hidden" style={{ backgroundColor: style.gradient[0] }}>
      <LightStatusBar />
      <Scenery styleId={group.revealStyle} variant="screen" isAnimated />
      {isPhoneShared && hideCount > 0 ? (
        <RevealCover group={group} giverId={giver.id} onContinue={onClose} />
      ) : (
        <View key={hideCount} className="flex-1">
          <GiftStage
            style={style}
            giverName={giver.name}
            note={
              group.isRedrawn && !giver.seen
                ? 'Names were drawn again'
                : 'Make sure nobody is looking'
            }
            isLoading={reveal.isLoading}
            isOpen={shownMatch !== null}
            onOpen={reveal.open}
          />
          {shownMatch ? (
            <View className="flex-1 px-5" style={{ paddingTop: top + BOW_OVERHANG + 6 }}>
              <MatchCard
                group={group}
                giverName={giver.name}
                receiver={shownMatch.receiver}
                shouldTakeFocus={reveal.openMethod === 'accessibilityAction'}
              />
              <RevealFooter
                colors={style.button}
                label={isPhoneShared ? 'Hide and pass on' : 'Hide and close'}
                icon="eye-off-outline"
                entranceDelayMs={OPENING.nameStart}
                onPress={isPhoneShared ? reveal.hide : onClose}
              />
            </View>
          ) : (
            <View className="absolute left-5" style={{ top: top + 8 }}>
              <IconButton variant="glass" icon="close" label="Close" onPress={onClose} />
            </View>
          )}
          {!isMotionReduced && (
            <Confetti confetti={style.confetti} isPlaying={shownMatch !== null} />
          )}
        </View>
      )}
    </View>
  );
}
