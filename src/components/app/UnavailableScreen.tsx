import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

interface UnavailableScreenProps extends ComponentProps<typeof IconIllustration> {
  headerTitle: string;
  title: string;
  message: string;
  exitLabel: string;
  onExit(): void;
}

/** Replaces a screen whose group, participant or claim no longer exists. */
export function UnavailableScreen({
  headerTitle,
  icon,
  tone,
  title,
  message,
  exitLabel,
  onExit,
}: UnavailableScreenProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={headerTitle} />}
      footer={<Button label={exitLabel} onPress={onExit} />}
    >
      <ScreenScroll>
        <EmptyState
          illustration={<IconIllustration icon={icon} tone={tone} />}
          title={title}
          message={message}
        />
      </ScreenScroll>
    </Screen>
  );
}
