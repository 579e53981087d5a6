import { useRedraw } from '@/components/draw/useRedraw';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import type { Group, Participant } from '@/lib/domain/types';
import { confirmAction, showDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

/** Returns the function that asks why a name is released, and releases it. */
export function useReleaseName(group: Group, { id, name }: Participant): () => Promise<void> {
  const { memberships } = useRepositories();
  const releaseName = useAction(memberships.releaseName);
  const redraw = useRedraw(group);

  return async () => {
    const reason = await showDialog({
      title: `Why release ${name}?`,
      message: 'The name can then be picked on another phone.',
      options: [
        {
          value: 'newPhone',
          label: 'New phone',
          description: 'Keeps their photo and wishes',
          icon: 'phone-portrait-outline',
        },
        {
          value: 'wrongPerson',
          label: 'Wrong person',
          description: 'Clears the photo and wishes',
          icon: 'person-remove-outline',
          isDestructive: true,
        },
      ],
    });
    if (reason === null || !(await releaseName.run(group.id, id, reason))) return;
    showToast({ message: `${name} was released` });
    if (reason === 'wrongPerson' && group.status === 'drawn') await redraw();
  };
}

export function confirmParticipantRemoval({ name }: Participant): Promise<boolean> {
  return confirmAction({
    icon: 'person-remove-outline',
    title: `Remove ${name}?`,
    message: 'Their photo, wishes and exclusions are deleted too.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
}
