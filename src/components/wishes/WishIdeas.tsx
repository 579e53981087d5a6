import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';

const IDEAS = [
  { icon: 'book-outline', label: 'A book', text: 'A book about ' },
  { icon: 'cafe-outline', label: 'A treat', text: 'Anything that tastes of ' },
  { icon: 'shirt-outline', label: 'Socks', text: 'Cozy socks, size ' },
  { icon: 'dice-outline', label: 'A game', text: 'A game for ' },
  { icon: 'leaf-outline', label: 'A plant', text: 'A small plant ' },
  { icon: 'cut-outline', label: 'Handmade', text: 'Something handmade ' },
] as const;

/** Beginnings of wishes, for an empty list. */
export function WishIdeas({ onPick }: { onPick(text: string): void }): ReactElement {
  return (
    <Section label="Need an idea?">
      <View className="flex-row flex-wrap gap-2">
        {IDEAS.map(({ icon, label, text }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            size="small"
            containerClassName="grow"
            onPress={() => onPick(text)}
          />
        ))}
      </View>
    </Section>
  );
}
