import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { usePalette, useThemeName } from '@/ui/theme';

import { PickerSheet } from './PickerSheet';
import type { DateTimePickerProps } from './Services';

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, minimumDate } = props;
  const { accent } = usePalette();
  const themeName = useThemeName();
  return (
    <PickerSheet {...props}>
      {(draft, setDraft) => (
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          minimumDate={minimumDate}
          accentColor={accent}
          themeVariant={themeName}
          onValueChange={(_event, date) => setDraft(date)}
          style={styles.picker}
        />
      )}
    </PickerSheet>
  );
}

/** Uses the imperative API: the library's component reopens its dialog when a callback changes. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, isVisible, value, minimumDate, onConfirm, onCancel } = props;
  const confirmValue = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);
  const getDates = useEffectEvent(() => ({ value, minimumDate }));

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      ...getDates(),
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isVisible, mode]);
  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
