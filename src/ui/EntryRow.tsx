import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BareInput, FieldError, type TextInputProps } from './Input';

interface EntryRowProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  leading: ReactNode;
  trailing?: ReactNode;
  error?: string | null;
}

/**
 * An editable row of a card. The input is multiline, because a single-line input would turn the
 * line breaks of a pasted list into spaces. Return submits it and keeps the keyboard open.
 */
export function EntryRow({
  label,
  leading,
  trailing,
  error,
  ...props
}: EntryRowProps): ReactElement {
  return (
    <View className="py-2 pl-4 pr-2">
      <View className="flex-row items-center gap-3">
        {leading}
        <BareInput
          aria-label={label}
          multiline
          submitBehavior="submit"
          scrollEnabled={false}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <View className="pb-1 pl-[52px] pr-2">
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}
