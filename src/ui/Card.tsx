import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from './theme';

export const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

export function useCardShadow(): ViewStyle {
  return { boxShadow: `0 1px 3px ${usePalette().shadow}` };
}

export function Card({ className = '', style, ...props }: ViewProps): ReactElement {
  const shadow = useCardShadow();
  return <View className={`${CARD_CLASS_NAME} ${className}`} style={[shadow, style]} {...props} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={index === 0 ? '' : 'border-t border-border'}>{child}</View>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card' : '';
  const bottomClassName = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-surface ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}
