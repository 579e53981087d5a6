import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CodeBoxes } from '@/components/invite/CodeBoxes';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** Six boxes under one transparent text input, which takes typing and the system's paste menu. */
export function CodeInput({
  code,
  hasError,
  onChangeText,
  onSubmit,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <CodeBoxes code={code} isFocused={isFocused} hasError={hasError} />
      <TextInput
        aria-label="Join code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
        selectionColor="transparent"
        value={code}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
