/** A change to a group invalidates `groupList` and `group`. The other queries load on mount. */
export const queryKeys = {
  groupList: () => ['groupList'] as const,
  group: (groupId: string) => ['group', groupId] as const,
  wishList: (groupId: string, participantId: string) =>
    ['group', groupId, 'wishList', participantId] as const,
  match: (groupId: string, giverId: string, drawId: string | null) =>
    ['match', groupId, giverId, drawId] as const,
  notificationPermission: () => ['notificationPermission'] as const,
  preview: (joinCode: string) => ['preview', joinCode] as const,
};
