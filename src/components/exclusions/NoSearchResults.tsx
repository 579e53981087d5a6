import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function NoSearchResults({ message }: { message: string }): ReactElement {
  return (
    <Text aria-live="polite" color="textMuted" className="py-6 text-center">
      {message} Try another name.
    </Text>
  );
}
