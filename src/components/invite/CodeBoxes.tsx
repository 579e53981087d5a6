import type { ReactElement } from 'react';
import { View } from 'react-native';

import { JOIN_CODE_LENGTH } from '@/lib/domain/joinCode';
import { Text } from '@/ui/Text';

interface CodeBoxesProps {
  code: string;
  /** Outlines the box that takes the next character. */
  isFocused?: boolean;
  hasError?: boolean;
}

/** A join code, one character a box. Decorative: the parent provides the accessible text. */
export function CodeBoxes({
  code,
  isFocused = false,
  hasError = false,
}: CodeBoxesProps): ReactElement {
  const characters = Array.from(code);

  function getBoxClassName(index: number): string {
    if (index < characters.length) {
      return hasError ? 'border-danger bg-dangerTint' : 'border-accentTint bg-accentTint';
    }
    return isFocused && index === characters.length
      ? 'border-accent bg-surface'
      : 'border-border bg-surface';
  }

  return (
    <View aria-hidden className="w-full flex-row gap-1.5">
      {Array.from({ length: JOIN_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`h-14 flex-1 items-center justify-center rounded-small border-[1.5px] ${getBoxClassName(index)}`}
        >
          <Text variant="heading" color={hasError ? 'danger' : 'accentText'}>
            {characters[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}
