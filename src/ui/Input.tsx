import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, Text } from './Text';
import { usePalette } from './theme';
import { TEXT_STYLES } from './tokens';

export type TextInputProps = ComponentProps<typeof TextInput> & { ref?: React.Ref<TextInput> };

/** A text field without a frame, for use inside a row. */
export function BareInput({ style, ...props }: TextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      className="min-h-11 min-w-0 flex-1 px-0 py-3 outline-none"
      style={[TEXT_STYLES.input, { color: palette.text }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

interface CharacterCount {
  count: number;
  limit: number;
}

function Counter({ count, limit }: CharacterCount): ReactElement {
  return (
    <Text variant="secondary" color={count > limit ? 'danger' : 'textMuted'}>
      {count}/{limit}
    </Text>
  );
}

export const FIELD_CLASS_NAME =
  'min-h-14 flex-row items-center gap-2 rounded-card border-[1.5px] bg-surface px-4';

interface InputProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  counter?: CharacterCount;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-accent' : 'border-border';
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View className={`${FIELD_CLASS_NAME} ${error ? 'border-danger' : validBorderClassName}`}>
        {leading}
        <BareInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {counter && <Counter {...counter} />}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}
