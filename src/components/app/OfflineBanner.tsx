import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** A slim banner that shows only while the phone is offline. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 rounded-small bg-warningTint px-3 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="secondaryStrong" color="warning" className="shrink">
        {message}
      </Text>
    </View>
  );
}
