import { createElement } from 'react';

import type { PhotoSource } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { showDialog } from '@/ui/dialog';

interface IdentityQuestion {
  name: string;
  message: string;
  photo?: PhotoSource | null;
  /** Adds the answer `editWishes`. */
  canEditWishes?: boolean;
}

/** Asks "Are you Ana?". Resolves with null if the answer is no. */
export function askIdentity({
  name,
  message,
  photo,
  canEditWishes = false,
}: IdentityQuestion): Promise<'confirm' | 'editWishes' | null> {
  const confirmAction = { value: 'confirm', label: `Yes, I’m ${name}` } as const;
  const wishesAction = {
    value: 'editWishes',
    label: 'Edit my wish list',
    variant: 'secondary',
  } as const;
  return showDialog({
    title: `Are you ${name}?`,
    message,
    illustration: createElement(Avatar, { name, photo, size: 72 }),
    actions: canEditWishes ? [confirmAction, wishesAction] : [confirmAction],
    cancelLabel: 'No, go back',
  });
}

export async function confirmIdentity(name: string, message: string): Promise<boolean> {
  return (await askIdentity({ name, message })) === 'confirm';
}
