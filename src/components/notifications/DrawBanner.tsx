import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useDeviceState, useDeviceStateStore } from '@/hooks/useDeviceState';
import { getDrawAnnouncement } from '@/lib/device/createPushGateway';
import type { Group } from '@/lib/domain/types';
import { getBannerGroups } from '@/lib/notifications/announceDraws';
import { useAppNavigation } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';

/** Announces a draw for which no notification was shown, until it is opened or dismissed. */
export function DrawBanner({ groups }: { groups: readonly Group[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const store = useDeviceStateStore();
  const knownDraws = useDeviceState((state) => state.knownDraws);
  const dismissBanner = useAction(({ id, drawId }: Group) =>
    store.updateState({ knownDraws: { ...knownDraws, [id]: { drawId, hasBanner: false } } }),
  );

  const [group] = getBannerGroups(groups, knownDraws);
  if (!group) return null;

  return (
    <View role="alert" className="flex-row items-center rounded-card bg-successTint pr-1">
      <PressableScale
        containerClassName="flex-1"
        className="flex-row items-center gap-3 py-3 pl-4"
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
      >
        <View className="h-10 w-10 items-center justify-center rounded-pill bg-success">
          <Icon name="gift" color="successTint" />
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong" color="success">
            {getDrawAnnouncement(group.isRedrawn)}
          </Text>
          <Text variant="secondary" color="success">
            Open your gift in {group.name}.
          </Text>
        </View>
      </PressableScale>
      <IconButton
        icon="close"
        label="Dismiss announcement"
        variant="plain"
        onPress={() => void dismissBanner.run(group)}
      />
    </View>
  );
}
