import { useRedraw } from '@/components/draw/useRedraw';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { confirmAction, type DialogOption, showDialog } from '@/ui/dialog';

type MenuChoice = 'edit' | 'exclusions' | 'takePart' | 'redraw' | 'release' | 'leave' | 'delete';

function listMenuOptions(group: Group): DialogOption<MenuChoice>[] {
  const { isOrganizer, participantId } = group.viewer;
  const isSetup = group.status === 'setup';
  const options: (DialogOption<MenuChoice> | false)[] = [
    isOrganizer && { value: 'edit', label: 'Edit group', icon: 'create-outline' },
    isOrganizer &&
      isSetup && { value: 'exclusions', label: 'Exclusions', icon: 'git-compare-outline' },
    isOrganizer && !isSetup && { value: 'redraw', label: 'Redraw', icon: 'shuffle' },
    group.mode === 'multi' &&
      isSetup &&
      participantId === null && {
        value: 'takePart',
        label: 'Take part',
        description: 'Pick your own name from the list',
        icon: 'person-outline',
      },
    isSetup &&
      participantId !== null && {
        value: 'release',
        label: 'Release my name',
        description: 'If you picked the wrong one',
        icon: 'swap-horizontal',
      },
    isOrganizer
      ? { value: 'delete', label: 'Delete group', icon: 'trash-outline', isDestructive: true }
      : { value: 'leave', label: 'Leave group', icon: 'exit-outline', isDestructive: true },
  ];
  return options.filter((option) => option !== false);
}

function confirmDelete(group: Group): Promise<boolean> {
  const scope = group.mode === 'multi' ? 'from everyone’s phones' : 'from this phone';
  return confirmAction({
    icon: 'trash-outline',
    title: `Delete ${group.name}?`,
    message: `Its names, matches, photos and wishes are deleted ${scope}. This can’t be undone.`,
    confirmLabel: 'Delete group',
    isDestructive: true,
  });
}

function confirmLeave(group: Group): Promise<boolean> {
  return confirmAction({
    icon: 'exit-outline',
    title: `Leave ${group.name}?`,
    message:
      group.status === 'setup'
        ? 'Your name is released, and your photo and wishes are deleted.'
        : 'Your match will be gone from this phone. You stay in the draw, so someone is still counting on your gift.',
    confirmLabel: 'Leave group',
    isDestructive: true,
  });
}

function confirmRelease(): Promise<boolean> {
  return confirmAction({
    icon: 'swap-horizontal',
    title: 'Release your name?',
    message: 'Its photo and wishes are cleared. You can pick a name again afterwards.',
    confirmLabel: 'Release my name',
    isDestructive: true,
  });
}

/** Returns the function that opens the group's menu and carries out the choice. */
export function useGroupMenu(group: Group): () => Promise<void> {
  const navigation = useAppNavigation();
  const { groups, memberships } = useRepositories();
  const redraw = useRedraw(group);
  const deleteGroup = useAction(groups.deleteGroup);
  const leaveGroup = useAction(memberships.leaveGroup);
  const releaseName = useAction(memberships.releaseName);
  const { id: groupId, joinCode, viewer } = group;

  const handlers: Record<MenuChoice, () => void | Promise<void>> = {
    edit: () => navigation.navigate('GroupEditor', { groupId }),
    exclusions: () => navigation.navigate('Exclusions', { groupId }),
    redraw,
    takePart() {
      if (joinCode !== null) navigation.navigate('Claim', { joinCode });
    },
    async release() {
      if (viewer.participantId === null || !(await confirmRelease())) return;
      await releaseName.run(groupId, viewer.participantId, 'leave');
    },
    async leave() {
      if ((await confirmLeave(group)) && (await leaveGroup.run(groupId))) navigation.popToTop();
    },
    async delete() {
      if ((await confirmDelete(group)) && (await deleteGroup.run(groupId))) navigation.popToTop();
    },
  };

  return async () => {
    const choice = await showDialog({ title: group.name, options: listMenuOptions(group) });
    if (choice !== null) await handlers[choice]();
  };
}
