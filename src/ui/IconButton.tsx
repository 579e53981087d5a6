import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import type { ColorName } from './tokens';

const VARIANTS = {
  surface: { className: 'border border-border bg-surface', color: 'text' },
  plain: { className: 'bg-transparent', color: 'textMuted' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  /** For use over scenery. */
  glass: { className: 'border border-glassBorder bg-glass', color: 'white' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      containerClassName="w-11"
      className={`h-11 items-center justify-center rounded-pill ${className}`}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
}
