import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { GroupMode } from '@/lib/domain/types';
import { extractWishLinks, type WishLink } from '@/lib/domain/wishLinks';
import { Icon } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';

import { createEntrance, RISE_KEYFRAMES } from './entranceAnimation';
import { Motion } from './Motion';
import type { RevealStyle } from './revealStyles';
import { OPENING } from './timeline';

/** Later wishes start below the fold, so they appear together with the panel. */
const STAGGERED_WISH_COUNT = 6;
const PANEL_ENTRANCE = createEntrance(RISE_KEYFRAMES, OPENING.wishesStart);

type CardColors = Pick<RevealStyle, 'card'>;

function LinkButton({ link, card }: CardColors & { link: WishLink }): ReactNode {
  const { systemLinks } = useServices();
  const openLink = useAction(
    () => systemLinks.openUrl(link.url),
    () => showToast({ message: 'That link couldn’t be opened.', isError: true }),
  );
  return (
    <PressableScale
      role="link"
      aria-label={`Open ${link.hostname}`}
      onPress={() => void openLink.run()}
      containerClassName="max-w-full self-start"
      className="min-h-11 flex-row items-center gap-2 rounded-pill px-3.5"
      style={{ backgroundColor: card.background }}
    >
      <Text
        variant="secondaryStrong"
        numberOfLines={1}
        ellipsizeMode="head"
        className="shrink"
        style={{ color: card.accent }}
      >
        {link.hostname}
      </Text>
      <Icon name="open-outline" size={16} style={{ color: card.accent }} />
    </PressableScale>
  );
}

function Wish({
  wishItem,
  card,
  mode,
}: CardColors & { wishItem: string; mode: GroupMode }): ReactNode {
  // On a shared phone a link stays plain text: the browser's history would disclose the match.
  const { text, links } =
    mode === 'multi' ? extractWishLinks(wishItem) : { text: wishItem, links: [] };
  return (
    <View className="flex-row gap-2.5">
      <Icon
        name="gift-outline"
        size={16}
        style={{ color: card.accent, marginTop: text === '' ? 14 : 3 }}
      />
      <View className="flex-1 gap-1.5">
        {text !== '' && <Text style={{ color: card.text }}>{text}</Text>}
        {links.map((link, index) => (
          <LinkButton key={index} link={link} card={card} />
        ))}
      </View>
    </View>
  );
}

interface CardWishesProps extends CardColors {
  wishItems: string[];
  mode: GroupMode;
}

export function CardWishes({ wishItems, card, mode }: CardWishesProps): ReactNode {
  const isStale = !useIsOnline() && mode === 'multi';
  return (
    <Motion animation={PANEL_ENTRANCE}>
      <View className="gap-2.5 rounded-card p-3.5" style={{ backgroundColor: card.panel }}>
        {wishItems.length === 0 ? (
          <Text variant="secondary" className="text-center" style={{ color: card.mutedText }}>
            No wishes yet. Surprise them, or look again later.
          </Text>
        ) : (
          <Text role="heading" variant="label" style={{ color: card.accent }}>
            Wish list · {wishItems.length}
          </Text>
        )}
        {wishItems.map((wishItem, index) => {
          const wish = <Wish key={index} wishItem={wishItem} card={card} mode={mode} />;
          if (index >= STAGGERED_WISH_COUNT) return wish;
          const delayMs = OPENING.wishesStart + (index + 1) * OPENING.wishInterval;
          return (
            <Motion key={index} animation={createEntrance(RISE_KEYFRAMES, delayMs)}>
              {wish}
            </Motion>
          );
        })}
        {isStale && (
          <Text variant="secondary" style={{ color: card.mutedText }}>
            You’re offline, so newer wishes may be missing.
          </Text>
        )}
      </View>
    </Motion>
  );
}
