import '@/ui/global.css';

import { type ReactElement, useEffect } from 'react';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/lib/device/Services';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useAppFonts } from '@/ui/useAppFonts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const areFontsReady = useAppFonts();
  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  return <AppProviders services={services}>{areFontsReady && <RootNavigator />}</AppProviders>;
}
