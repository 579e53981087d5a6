import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';

import { useGroupSync } from '@/hooks/useGroupSync';
import { DrawScreen } from '@/screens/DrawScreen';
import { ExclusionPickerScreen } from '@/screens/ExclusionPickerScreen';
import { ExclusionsScreen } from '@/screens/ExclusionsScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { PassThePhoneScreen } from '@/screens/PassThePhoneScreen';
import { RevealScreen } from '@/screens/RevealScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { usePalette } from '@/ui/theme';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  useGroupSync();
  const { background } = usePalette();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={theme}>
      <StatusBar style="auto" />
      {/* No route uses a modal presentation: iOS cannot show a root-level sheet over one. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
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
