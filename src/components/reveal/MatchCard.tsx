import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatBudget } from '@/lib/domain/budget';
import { formatDate } from '@/lib/domain/dates';
import type { Group, Match } from '@/lib/domain/types';
import { FADE_DURATION_MS } from '@/ui/motion';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/tokens';

import { CardWishes } from './CardWishes';
import { FlipCard } from './FlipCard';
import { createEntrance, POP_KEYFRAMES, RISE_KEYFRAMES } from './entranceAnimation';
import { Motion } from './Motion';
import { REVEAL_STYLES, type RevealStyle } from './revealStyles';
import { Sparkles } from './Sparkles';
import { OPENING } from './timeline';

const MAX_DISPLAY_NAME_LENGTH = 10;
const SPARKLE_POSITIONS = [
  { x: -0.27, y: 0.2, size: 0.17 },
  { x: -0.16, y: 0.66, size: 0.09 },
  { x: 1.06, y: 0.08, size: 0.1 },
  { x: 1.1, y: 0.54, size: 0.15 },
];
const PHOTO_ENTRANCE = createEntrance(POP_KEYFRAMES, OPENING.photoStart);
const NAME_ENTRANCE = createEntrance(RISE_KEYFRAMES, OPENING.nameStart);

function Portrait({
  receiver,
  card,
}: Pick<Match, 'receiver'> & Pick<RevealStyle, 'card'>): ReactNode {
  const size = Math.round(
    Math.min(156, useWindowDimensions().height * (receiver.photo ? 0.185 : 0.15)),
  );
  const [initial] = receiver.name.toUpperCase();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View className="flex-1 rounded-pill border-2 p-1" style={{ borderColor: card.accent }}>
        <View className="flex-1 items-center justify-center overflow-hidden rounded-pill">
          <LinearGradient
            colors={[card.accentShade, card.accent]}
            style={StyleSheet.absoluteFill}
          />
          <Text
            variant="display"
            allowFontScaling={false}
            style={{ color: card.background, fontSize: size * 0.4, lineHeight: size * 0.56 }}
          >
            {initial}
          </Text>
          {receiver.photo && (
            <Image
              testID="receiverPhoto"
              source={receiver.photo}
              accessibilityLabel=""
              transition={FADE_DURATION_MS}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      <Sparkles
        size={size}
        sparkles={SPARKLE_POSITIONS.map((position) => ({ ...position, color: card.accent }))}
      />
    </View>
  );
}

interface MatchCardProps {
  group: Group;
  giverName: string;
  receiver: Match['receiver'];
  /** Moves the screen reader's focus to the receiver's name once that is visible. */
  shouldTakeFocus: boolean;
}

export function MatchCard({
  group,
  giverName,
  receiver,
  shouldTakeFocus,
}: MatchCardProps): ReactNode {
  const style = REVEAL_STYLES[group.revealStyle];
  const { card } = style;
  const headingRef = useRef<View>(null);
  useEffect(() => {
    if (!shouldTakeFocus) return undefined;
    const timer = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }, OPENING.wishesStart);
    return () => clearTimeout(timer);
  }, [shouldTakeFocus]);

  return (
    <FlipCard style={style}>
      <ScrollView
        testID="matchCard"
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View
          ref={headingRef}
          accessible
          role="heading"
          aria-label={`${giverName}, you’re giving to ${receiver.name}`}
          className="items-center gap-3"
        >
          <Text variant="label" className="w-full text-center" style={{ color: card.accent }}>
            {giverName}, you’re giving to
          </Text>
          <Motion animation={PHOTO_ENTRANCE}>
            <Portrait receiver={receiver} card={card} />
          </Motion>
          <Motion animation={NAME_ENTRANCE} style={styles.fullWidth}>
            <Text
              testID="receiverName"
              variant={receiver.name.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display'}
              className="text-center"
              style={{ color: card.text }}
            >
              {receiver.name}
            </Text>
          </Motion>
        </View>
        <Motion animation={NAME_ENTRANCE}>
          <Text
            variant="secondary"
            className="pb-4 pt-0.5 text-center"
            style={{ color: card.mutedText }}
          >
            {formatBudget(group.budgetAmount, group.currency)} · {formatDate(group.exchangeDate)}
          </Text>
        </Motion>
        <CardWishes wishItems={receiver.wishItems} card={card} mode={group.mode} />
      </ScrollView>
      {/* Content fades out at both edges, which shows that a long list scrolls. */}
      <LinearGradient
        colors={[card.background, `${card.background}00`]}
        style={[styles.fade, styles.topFade]}
      />
      <LinearGradient
        colors={[`${card.background}00`, card.background]}
        style={[styles.fade, styles.bottomFade]}
      />
    </FlipCard>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, borderRadius: RADII.sheet - 8 },
  content: { paddingHorizontal: 14, paddingTop: 30, paddingBottom: 16 },
  fullWidth: { width: '100%' },
  fade: { position: 'absolute', left: 16, right: 16, pointerEvents: 'none' },
  topFade: { top: 8, height: 28 },
  bottomFade: { bottom: 8, height: 16 },
});
