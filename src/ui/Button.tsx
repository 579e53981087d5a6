import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { usePalette } from './theme';
import type { ColorName } from './tokens';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-border bg-surface', color: 'accentText' },
  ghost: { className: 'bg-transparent', color: 'textMuted' },
  destructive: { className: 'bg-dangerTint', color: 'danger' },
  /** Looks unavailable but stays pressable, so that a tap can explain why. */
  dimmed: { className: 'bg-surfaceMuted', color: 'textMuted' },
  /** For use over scenery. */
  light: { className: 'bg-white', color: 'ink' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleName?: string;
  containerClassName?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibleName = label,
  containerClassName,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { className, color } = VARIANTS[isDisabled ? 'dimmed' : variant];
  const isSmall = size === 'small';
  const sizeClassName = isSmall ? 'min-h-11 px-4' : 'min-h-[52px] px-5';
  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      containerClassName={containerClassName}
      className={`items-center justify-center rounded-pill py-2 ${sizeClassName} ${className}`}
    >
      <View
        className="max-w-full flex-row items-center gap-2"
        style={{ opacity: isLoading ? 0 : 1 }}
      >
        {icon && <Icon name={icon} size={isSmall ? 16 : 19} color={color} />}
        <Text
          variant={isSmall ? 'secondaryStrong' : 'button'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden className="absolute" color={palette[color]} />}
    </PressableScale>
  );
}
