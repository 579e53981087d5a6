import type { ReactElement } from 'react';

import type { WishAutosave } from '@/hooks/useWishList';
import { getMessageForCode } from '@/lib/domain/errors';
import type { DeliveryState } from '@/lib/domain/types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface SaveStatusProps {
  delivery: DeliveryState;
  autosave?: WishAutosave;
}

/** Says why the wishes on screen have not reached their giver, if they have not. */
export function SaveStatus({ delivery, autosave }: SaveStatusProps): ReactElement | null {
  if (autosave?.status === 'failed') {
    return (
      <Notice icon="alert-circle" tone="danger" title="Your latest changes aren’t saved">
        <Button label="Try again" variant="secondary" size="small" onPress={autosave.retry} />
      </Notice>
    );
  }
  if (delivery.status !== 'refused') return null;
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title="Kept on this phone, but not sent"
      message={getMessageForCode(delivery.errorCode)}
    />
  );
}
