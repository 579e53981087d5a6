import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { formatDate, parseCalendarDate, toCalendarDate } from '@/lib/domain/dates';
import type { CalendarDate } from '@/lib/domain/types';
import { Icon } from '@/ui/Icon';
import { FIELD_CLASS_NAME, FieldError } from '@/ui/Input';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';

interface ExchangeDateFieldProps {
  value: CalendarDate;
  onChange(value: CalendarDate): void;
  error?: string | null;
  isPickerVisible: boolean;
  setIsPickerVisible(isVisible: boolean): void;
}

export function ExchangeDateField({
  value,
  onChange,
  error,
  isPickerVisible,
  setIsPickerVisible,
}: ExchangeDateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = parseCalendarDate(toCalendarDate(useNow()));
  return (
    <View className="gap-2">
      <Text aria-hidden variant="label" color="textMuted">
        Exchange date
      </Text>
      <PressableScale
        aria-label={`Exchange date, ${formatDate(value)}`}
        className={`${FIELD_CLASS_NAME} ${error ? 'border-danger' : 'border-border'}`}
        onPress={() => setIsPickerVisible(true)}
      >
        <Text variant="input" className="flex-1 py-2">
          {formatDate(value)}
        </Text>
        <Icon name="calendar-outline" size={19} color="accentText" />
      </PressableScale>
      {error ? <FieldError message={error} /> : null}
      <DateTimePicker
        mode="date"
        title="Exchange date"
        isVisible={isPickerVisible}
        value={parseCalendarDate(value)}
        minimumDate={today}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          onChange(toCalendarDate(date));
        }}
      />
    </View>
  );
}
