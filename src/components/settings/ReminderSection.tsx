import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useServices } from '@/hooks/useServices';
import { getReminderInstant, toReminderTime } from '@/lib/domain/reminderSchedule';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { IconCircle } from '@/ui/IconCircle';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { SwitchRow } from '@/ui/SwitchRow';
import { useNotificationPermission } from './useNotificationPermission';

/** A day without a daylight-saving change, on which every time exists. */
const REFERENCE_DAY = new Date(2001, 0, 15);

export function ReminderSection(): ReactElement {
  const { DateTimePicker, systemLinks } = useServices();
  const saveSettings = useSaveSettings();
  const isEnabled = useDeviceState((state) => state.reminderEnabled);
  const reminderTime = useDeviceState((state) => state.reminderTime);
  const wasPermissionRequested = useDeviceState((state) => state.hasRequestedReminderPermission);
  const { permission, requestPermission } = useNotificationPermission();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const allowNotifications = useAction(
    permission === 'denied' ? systemLinks.openSettings : requestPermission,
  );

  // An `undetermined` permission needs no notice until the first group has prompted for it.
  const isBlocked =
    permission === 'denied' || (permission === 'undetermined' && wasPermissionRequested);
  const time = getReminderInstant(reminderTime, REFERENCE_DAY);
  const timeLabel = time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

  return (
    <Section label="Reminder">
      <RowGroup>
        <SwitchRow
          title="Daily reminder"
          subtitle="While a group awaits its draw"
          leading={<IconCircle icon="notifications-outline" />}
          value={isEnabled}
          onChange={(reminderEnabled) => saveSettings({ reminderEnabled })}
        />
        {isEnabled && (
          <Row
            title="Time"
            aria-label={`Reminder time, ${timeLabel}`}
            leading={<IconCircle icon="time-outline" tone="blue" />}
            trailing={<Chip label={timeLabel} tone="accent" />}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </RowGroup>
      {isEnabled && isBlocked && (
        <Notice
          icon="notifications-off-outline"
          tone="warning"
          title="Notifications are off"
          message="You won’t get reminders, or an alert when names are drawn."
        >
          <Button
            label={permission === 'denied' ? 'Open settings' : 'Allow notifications'}
            variant="secondary"
            size="small"
            onPress={() => void allowNotifications.run()}
          />
        </Notice>
      )}
      <DateTimePicker
        mode="time"
        title="Remind me at"
        isVisible={isPickerVisible}
        value={time}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          saveSettings({ reminderTime: toReminderTime(date) });
        }}
      />
    </Section>
  );
}
