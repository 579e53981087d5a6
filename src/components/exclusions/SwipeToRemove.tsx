import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playTapHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const REMOVAL_DISTANCE = 96;

interface SwipeToRemoveProps {
  /** The row slides back if this resolves with false. */
  onRemove(): Promise<boolean>;
  children: ReactNode;
}

function renderBackdrop(): ReactElement {
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-2 bg-dangerTint px-4">
      <Icon name="trash-outline" size={18} color="danger" />
      <Text variant="secondaryStrong" color="danger">
        Remove
      </Text>
    </View>
  );
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);

  async function removeRow(): Promise<void> {
    playTapHaptic();
    if (!(await onRemove())) swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={REMOVAL_DISTANCE}
      // A drag to the right is left to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      renderRightActions={renderBackdrop}
      onSwipeableWillOpen={removeRow}
    >
      <View className="bg-surface">{children}</View>
    </ReanimatedSwipeable>
  );
}
