import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNameList } from '@/lib/domain/text';
import type { Group } from '@/lib/domain/types';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { Gift } from './Gift';
import { GlowDisc } from './Glow';
import { createEntrance, POP_KEYFRAMES } from './entranceAnimation';
import { Motion } from './Motion';
import { RevealFooter } from './RevealFooter';
import { REVEAL_STYLES } from './revealStyles';

const GIFT_ENTRANCE = createEntrance(POP_KEYFRAMES, 0);
const LOCK_ENTRANCE = createEntrance(POP_KEYFRAMES, 220);

interface RevealCoverProps {
  group: Group;
  giverId: string;
  onContinue(): void;
}

/** What the next person sees while the phone changes hands. It does not depend on any match. */
export function RevealCover({ group, giverId, onContinue }: RevealCoverProps): ReactNode {
  const style = REVEAL_STYLES[group.revealStyle];
  const { top } = useSafeAreaInsets();
  const size = Math.min(260, useWindowDimensions().height * 0.3);
  const waitingNames = group.participants
    .filter(({ id, seen }) => !seen && id !== giverId)
    .map(({ name }) => name);
  const isLast = waitingNames.length === 0;
  return (
    <View className="flex-1 px-5" style={{ paddingTop: top }}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Motion animation={GIFT_ENTRANCE}>
          <GlowDisc size={size} color={style.glow} opacity={0.4} />
          <View className="absolute inset-0 items-center justify-center">
            <Gift styleId={group.revealStyle} size={size * 0.72} />
          </View>
          <Motion
            animation={LOCK_ENTRANCE}
            style={{ position: 'absolute', right: size * 0.17, bottom: size * 0.13 }}
          >
            <View
              className="h-12 w-12 items-center justify-center rounded-pill"
              style={{ backgroundColor: style.button.background }}
            >
              <Icon name="lock-closed" size={22} style={{ color: style.button.text }} />
            </View>
          </Motion>
        </Motion>
        <View aria-live="polite" className="w-full max-w-[320px] gap-2">
          <Text role="heading" variant="title" color="white" className="text-center">
            Your secret is safe
          </Text>
          <Text color="white" maxFontSizeMultiplier={1.5} className="text-center">
            {isLast
              ? 'That’s everyone. Now, not a word!'
              : `Pass the phone on.\nStill to go: ${formatNameList(waitingNames, 3)}.`}
          </Text>
        </View>
      </ScrollView>
      <RevealFooter
        colors={style.button}
        label={isLast ? 'Finish' : 'Next person'}
        icon={isLast ? 'checkmark' : 'people-outline'}
        onPress={onContinue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 24 },
});
