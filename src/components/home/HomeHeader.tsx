import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center justify-between px-5 pb-2"
      style={{ paddingTop: top + 10 }}
    >
      <Text role="heading" variant="title">
        Giftwink
      </Text>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
