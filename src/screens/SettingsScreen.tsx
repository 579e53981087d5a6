import type { ReactElement } from 'react';

import { RevealStylePicker } from '@/components/reveal/RevealStylePicker';
import { AboutSection } from '@/components/settings/AboutSection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

export function SettingsScreen(): ReactElement {
  const defaultRevealStyle = useDeviceState((state) => state.defaultRevealStyle);
  const saveSettings = useSaveSettings();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScreenScroll>
        <RevealStylePicker
          label="Default style"
          value={defaultRevealStyle}
          onChange={(styleId) => saveSettings({ defaultRevealStyle: styleId })}
        />
        <ReminderSection />
        <AboutSection />
      </ScreenScroll>
    </Screen>
  );
}
