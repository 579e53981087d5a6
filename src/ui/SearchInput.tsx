import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** A list of names gets a search field from this length on. */
export const MIN_SEARCHABLE_COUNT = 13;

interface SearchInputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({ value, onChangeText }: SearchInputProps): ReactElement {
  return (
    <Input
      label="Search names"
      isLabelHidden
      placeholder="Search names"
      returnKeyType="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search" size={18} color="textMuted" />}
      trailing={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              variant="plain"
              icon="close-circle"
              label="Clear search"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
