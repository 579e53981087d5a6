import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';

import { DeviceEffects } from '@/components/notifications/DeviceEffects';
import { useGroupSync } from '@/hooks/useGroupSync';
import { AddNamesScreen } from '@/screens/AddNamesScreen';
import { ClaimScreen } from '@/screens/ClaimScreen';
import { DrawScreen } from '@/screens/DrawScreen';
import { ExclusionPickerScreen } from '@/screens/ExclusionPickerScreen';
import { ExclusionsScreen } from '@/screens/ExclusionsScreen';
import { GroupEditorScreen } from '@/screens/GroupEditorScreen';
import { GroupScreen } from '@/screens/GroupScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { InviteScreen } from '@/screens/InviteScreen';
import { JoinScreen } from '@/screens/JoinScreen';
import { ParticipantEditorScreen } from '@/screens/ParticipantEditorScreen';
import { PassThePhoneScreen } from '@/screens/PassThePhoneScreen';
import { RevealScreen } from '@/screens/RevealScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { WishListScreen } from '@/screens/WishListScreen';
import { usePalette } from '@/ui/theme';

import { getGroupRoutes, type RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  useGroupSync();
  const { background } = usePalette();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  function openGroup(groupId: string): void {
    navigationRef.reset({ routes: getGroupRoutes(groupId) });
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {isReady && <DeviceEffects onOpenGroup={openGroup} />}
      <StatusBar style="auto" />
      {/* No route uses a modal presentation: iOS cannot show a root-level sheet over one. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
        <Stack.Screen name="Group" component={GroupScreen} />
        <Stack.Screen name="AddNames" component={AddNamesScreen} />
        <Stack.Screen name="ParticipantEditor" component={ParticipantEditorScreen} />
        <Stack.Screen name="WishList" component={WishListScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Exclusions" component={ExclusionsScreen} />
        <Stack.Screen name="ExclusionPicker" component={ExclusionPickerScreen} />
        <Stack.Screen name="Draw" component={DrawScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="PassThePhone" component={PassThePhoneScreen} />
        <Stack.Screen name="Reveal" component={RevealScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
