import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  label: string;
  className?: string;
  children?: ReactNode;
}

/** Content under an uppercase label. */
export function Section({ label, className = '', children }: SectionProps): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <Text role="heading" variant="label" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}
