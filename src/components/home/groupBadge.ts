import { countClaimed, countSeen, findParticipant } from '@/lib/domain/groupSummary';
import { formatCount } from '@/lib/domain/text';
import type { Group, MembershipStatus } from '@/lib/domain/types';
import { getDrawBlocker } from '@/lib/draw/drawBlocker';
import type { ChipProps } from '@/ui/Chip';

const INACTIVE_BADGES: Record<Exclude<MembershipStatus, 'active'>, ChipProps> = {
  requestPending: { label: 'Waiting for approval', icon: 'time', tone: 'warning' },
  requestDeclined: { label: 'Request declined', icon: 'close-circle', tone: 'danger' },
  released: { label: 'Name released', icon: 'alert-circle', tone: 'danger' },
};

function getSetupBadge(group: Group): ChipProps {
  const joinedLabel = `${countClaimed(group)} of ${group.participants.length} joined`;
  if (!group.viewer.isOrganizer)
    return { label: 'Waiting for the draw', icon: 'time', tone: 'blue' };
  if (group.joinRequests.length > 0) {
    const label = formatCount(group.joinRequests.length, 'join request');
    return { label, icon: 'hand-left', tone: 'accent' };
  }
  switch (getDrawBlocker(group)) {
    case 'tooFewParticipants':
      return { label: 'Add names', icon: 'person-add', tone: 'warning' };
    case 'impossible':
      return { label: 'Check exclusions', icon: 'alert-circle', tone: 'danger' };
    case 'unclaimedParticipants':
      return { label: joinedLabel, icon: 'time', tone: 'warning' };
    case null:
      return { label: 'Ready to draw', icon: 'sparkles', tone: 'accent' };
  }
}

function getDrawnBadge(group: Group): ChipProps {
  if (group.mode === 'single') {
    const seenCount = countSeen(group);
    return seenCount === group.participants.length
      ? { label: 'Everyone has seen', icon: 'checkmark-circle', tone: 'success' }
      : {
          label: `${seenCount} of ${group.participants.length} seen`,
          icon: 'gift',
          tone: 'accent',
        };
  }
  if (findParticipant(group, group.viewer.participantId)?.seen === false) {
    const label = group.isRedrawn ? 'Your new match is ready' : 'Your match is ready';
    return { label, icon: 'gift', tone: 'success' };
  }
  return { label: 'Names drawn', icon: 'checkmark-circle', tone: 'success' };
}

/** Returns what the group is waiting for, from this phone's point of view. */
export function getGroupBadge(group: Group): ChipProps {
  const { membershipStatus } = group.viewer;
  if (membershipStatus !== 'active') return INACTIVE_BADGES[membershipStatus];
  return group.status === 'setup' ? getSetupBadge(group) : getDrawnBadge(group);
}
