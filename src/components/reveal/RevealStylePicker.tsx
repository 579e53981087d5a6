import type { ReactNode } from 'react';
import { View } from 'react-native';

import { REVEAL_STYLE_IDS, type RevealStyleId } from '@/lib/domain/types';
import { playSelectionHaptic } from '@/ui/haptics';
import { PressableScale } from '@/ui/PressableScale';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { Gift } from './Gift';
import { FLOAT_ANIMATION } from './loopAnimation';
import { Motion } from './Motion';
import { REVEAL_STYLES } from './revealStyles';
import { Scenery } from './Scenery';

function MiniatureCard({ styleId }: { styleId: RevealStyleId }): ReactNode {
  const { card } = REVEAL_STYLES[styleId];
  return (
    <View
      className="w-[68px] items-center gap-1.5 rounded-small border p-2"
      style={{
        backgroundColor: card.background,
        borderColor: card.accent,
        transform: [{ rotate: '6deg' }],
      }}
    >
      <View
        className="h-8 w-8 items-center justify-center rounded-pill border-[1.5px]"
        style={{ borderColor: card.accent, backgroundColor: card.panel }}
      >
        <Text variant="bodyStrong" allowFontScaling={false} style={{ color: card.accent }}>
          ?
        </Text>
      </View>
      <View className="h-1.5 w-8 rounded-pill" style={{ backgroundColor: card.text }} />
      <View className="h-4 w-full rounded" style={{ backgroundColor: card.panel }} />
    </View>
  );
}

function StylePreview({ styleId }: { styleId: RevealStyleId }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-32 flex-row items-center justify-center gap-3 overflow-hidden rounded-card border border-border"
    >
      <Scenery styleId={styleId} variant="screen" isAnimated />
      <Motion animation={FLOAT_ANIMATION}>
        <Gift styleId={styleId} size={88} />
      </Motion>
      <MiniatureCard styleId={styleId} />
    </View>
  );
}

interface RevealStylePickerProps {
  label: string;
  value: RevealStyleId;
  onChange(styleId: RevealStyleId): void;
}

export function RevealStylePicker({ label, value, onChange }: RevealStylePickerProps): ReactNode {
  return (
    <Section label={`${label} · ${REVEAL_STYLES[value].name}`}>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row">
        {REVEAL_STYLE_IDS.map((styleId) => (
          <PressableScale
            key={styleId}
            role="radio"
            aria-label={REVEAL_STYLES[styleId].name}
            aria-checked={styleId === value}
            playHaptic={playSelectionHaptic}
            onPress={() => onChange(styleId)}
            containerClassName="flex-1"
            className={`h-[72px] rounded-card border-2 p-0.5 ${styleId === value ? 'border-accent' : 'border-transparent'}`}
          >
            <View className="flex-1 items-center justify-center overflow-hidden rounded-small border border-border">
              <Scenery styleId={styleId} variant="screen" />
              <Gift styleId={styleId} size={36} />
            </View>
          </PressableScale>
        ))}
      </View>
      <StylePreview styleId={value} />
    </Section>
  );
}
