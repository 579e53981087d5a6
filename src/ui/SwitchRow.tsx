import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { Row } from './Row';
import { usePalette } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target. The switch is the element that a screen reader sees. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { accent, borderStrong, white } = usePalette();
  return (
    <Row
      {...rowProps}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: accent, false: borderStrong }}
          thumbColor={white}
        />
      }
    />
  );
}
