import { useAction } from '@/hooks/useAction';
import { useRepositories, useServices } from '@/hooks/useServices';
import type { PhotoOrigin } from '@/lib/device/Services';
import type { Group, Participant } from '@/lib/domain/types';
import { showDialog, type DialogOption } from '@/ui/dialog';

const PICK_OPTIONS: DialogOption<PhotoOrigin>[] = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];
const REMOVE_OPTION: DialogOption<'remove'> = {
  value: 'remove',
  label: 'Remove photo',
  icon: 'trash-outline',
  isDestructive: true,
};
const AUDIENCE_MESSAGES: Record<Group['mode'], string> = {
  single: 'It appears on the reveal card and never leaves this phone.',
  multi: 'Only this group sees it, and it’s deleted when the group ends.',
};

function showCameraDeniedDialog(): Promise<'library' | 'settings' | null> {
  return showDialog({
    icon: 'camera-outline',
    tone: 'warning',
    title: 'Camera access is off',
    message: 'Allow the camera in your phone’s settings, or use a photo you already have.',
    actions: [
      { value: 'library', label: 'Choose from library' },
      { value: 'settings', label: 'Open settings', variant: 'secondary' },
    ],
  });
}

interface PhotoEditor {
  openMenu(): Promise<void>;
  isPending: boolean;
}

export function usePhotoEditor(group: Group, participant: Participant): PhotoEditor {
  const { camera, photoPicker, systemLinks } = useServices();
  const { groups } = useRepositories();

  async function replacePhoto(origin: PhotoOrigin): Promise<void> {
    const imageUri = await photoPicker.pickPhoto(origin);
    if (imageUri === null) return;
    try {
      await groups.setPhoto(group.id, participant.id, imageUri);
    } finally {
      photoPicker.deleteTemporaryFile(imageUri);
    }
  }

  const { run, isPending } = useAction(async (choice: PhotoOrigin | 'remove' | 'settings') => {
    if (choice === 'settings') return systemLinks.openSettings();
    if (choice === 'remove') return groups.setPhoto(group.id, participant.id, null);
    return replacePhoto(choice);
  });

  async function openMenu(): Promise<void> {
    // This resolves after the sheet is dismissed, before which iOS presents no system picker.
    const choice = await showDialog<PhotoOrigin | 'remove'>({
      title:
        participant.id === group.viewer.participantId
          ? 'Your photo'
          : `Photo of ${participant.name}`,
      message: AUDIENCE_MESSAGES[group.mode],
      options: participant.photo ? [...PICK_OPTIONS, REMOVE_OPTION] : PICK_OPTIONS,
    });
    const isCameraDenied = choice === 'camera' && !(await camera.requestPermission());
    const finalChoice = isCameraDenied ? await showCameraDeniedDialog() : choice;
    if (finalChoice !== null) await run(finalChoice);
  }

  return { openMenu, isPending };
}
