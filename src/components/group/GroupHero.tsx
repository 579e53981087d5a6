import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/app/LightStatusBar';
import { Gift } from '@/components/reveal/Gift';
import { REVEAL_STYLES } from '@/components/reveal/revealStyles';
import { Scenery } from '@/components/reveal/Scenery';
import { useNow } from '@/hooks/useNow';
import { formatBudget } from '@/lib/domain/budget';
import { formatCountdown, formatShortDate } from '@/lib/domain/dates';
import { countCharacters } from '@/lib/domain/text';
import type { GroupDetails } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { FADE_IN } from '@/ui/motion';
import { Text } from '@/ui/Text';

import type { HeroPosition } from './useHeroPosition';

const BAR_HEIGHT = 60;
/** A longer name is set in the smaller heading style. */
const MAX_TITLE_LENGTH = 20;

/** The scenery, name, budget and date at the top of a list. It extends past the screen margins. */
export const GroupHero = memo(function GroupHero({
  name,
  budgetAmount,
  currency,
  exchangeDate,
  revealStyle,
}: GroupDetails): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const countdown = formatCountdown(exchangeDate, useNow());
  return (
    <View
      className="-mx-5 -mt-2 flex-row items-end gap-1 overflow-hidden rounded-b-sheet pb-6 pl-5 pr-3"
      style={{ paddingTop: top + BAR_HEIGHT + 16 }}
    >
      <Scenery styleId={revealStyle} variant="banner" isAnimated isPaused={!isFocused} />
      <View className="flex-1 gap-3">
        <Text
          role="heading"
          variant={countCharacters(name) > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          color="white"
        >
          {name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Chip tone="glass" icon="wallet-outline" label={formatBudget(budgetAmount, currency)} />
          <Chip
            tone="glass"
            icon="calendar-outline"
            label={`${formatShortDate(exchangeDate)} · ${countdown}`}
          />
        </View>
      </View>
      <View className="rotate-6">
        <Gift styleId={revealStyle} size={96} />
      </View>
    </View>
  );
});

interface HeroBarProps extends Pick<GroupDetails, 'name' | 'revealStyle'> {
  /** The bar takes the hero's color once that moves, and shows `name` once that is covered. */
  heroPosition: HeroPosition;
  trailing?: ReactNode;
}

/** The buttons that float over `GroupHero`. */
export function HeroBar({ name, revealStyle, heroPosition, trailing }: HeroBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const [backgroundColor] = REVEAL_STYLES[revealStyle].bannerGradient;
  return (
    <View
      className="absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-2 px-5"
      style={{ paddingTop: top, height: top + BAR_HEIGHT }}
    >
      <LightStatusBar />
      {heroPosition !== 'top' && (
        <Animated.View entering={FADE_IN} style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      )}
      <IconButton
        variant="glass"
        icon="chevron-back"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      {heroPosition === 'covered' && (
        <Text aria-hidden variant="barTitle" color="white" numberOfLines={1} className="shrink">
          {name}
        </Text>
      )}
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}
