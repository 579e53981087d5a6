import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { listCurrencies } from '@/lib/domain/currencies';
import { Button } from '@/ui/Button';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

const TARGET_CLASS_NAME = '-mr-1.5 min-h-11 justify-center';

interface CurrencyPickerProps {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyPicker({ value, onChange }: CurrencyPickerProps): ReactElement {
  const { regionCurrency } = useServices();
  const palette = usePalette();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const chip = (
    <View
      aria-hidden
      className="flex-row items-center gap-1 rounded-pill bg-surfaceMuted px-2.5 py-1.5"
    >
      <Text variant="chip">{value}</Text>
      <Icon name="chevron-down" size={12} />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel="Currency"
      prompt="Currency"
      selectedValue={value}
      style={!isWheel && styles.transparentOverlay}
      itemStyle={{ color: palette.text }}
      onValueChange={(currency) => {
        playSelectionHaptic();
        onChange(currency);
      }}
    >
      {listCurrencies([regionCurrency, value]).map(({ code, name }) => (
        <Picker.Item key={code} value={code} label={`${code} · ${name}`} />
      ))}
    </Picker>
  );

  // Android's picker opens its own dialog when tapped, so it lies over the chip unseen.
  if (!isWheel) {
    return (
      <View className={`overflow-hidden ${TARGET_CLASS_NAME}`}>
        {chip}
        {picker}
      </View>
    );
  }
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <PressableScale
        aria-label={`Currency, ${value}`}
        className={TARGET_CLASS_NAME}
        onPress={() => setIsSheetVisible(true)}
      >
        {chip}
      </PressableScale>
      <Sheet
        isVisible={isSheetVisible}
        title="Currency"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
