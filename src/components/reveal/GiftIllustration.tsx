import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { usePalette } from '@/ui/theme';

import { Gift, WrappedGift } from './Gift';
import { FLOAT_ANIMATION } from './loopAnimation';
import { Motion } from './Motion';
import { BRAND_GIFT_WRAP, REVEAL_STYLES } from './revealStyles';
import { Sparkles } from './Sparkles';

const SPARKLES = [
  { x: 0.11, y: 0.2, size: 0.09, color: BRAND_GIFT_WRAP.ribbon[1] },
  { x: 0.73, y: 0.11, size: 0.055, color: BRAND_GIFT_WRAP.ribbon[1] },
  { x: 0.83, y: 0.29, size: 0.07, color: BRAND_GIFT_WRAP.box[0] },
  { x: 0.06, y: 0.5, size: 0.05, color: REVEAL_STYLES.fireside.gift.lid },
];

/** Three gifts in a tinted circle. Decorative. */
export function GiftIllustration({ size }: { size: number }): ReactNode {
  const backgroundColor = usePalette().accentTint;
  const getPosition = (x: number, y: number): ViewStyle => ({
    position: 'absolute',
    left: x * size,
    top: y * size,
  });
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View className="absolute inset-0 rounded-pill opacity-50" style={{ backgroundColor }} />
      <View className="absolute rounded-pill" style={{ inset: size * 0.07, backgroundColor }} />
      <View style={[getPosition(0.06, 0.48), { transform: [{ rotate: '-9deg' }] }]}>
        <Gift styleId="fireside" size={size * 0.36} />
      </View>
      <View style={[getPosition(0.6, 0.51), { transform: [{ rotate: '8deg' }] }]}>
        <Gift styleId="starryNight" size={size * 0.33} />
      </View>
      <Motion animation={FLOAT_ANIMATION} style={getPosition(0.19, 0.19)}>
        <WrappedGift wrap={BRAND_GIFT_WRAP} size={size * 0.62} />
      </Motion>
      <Sparkles sparkles={SPARKLES} size={size} />
    </View>
  );
}
