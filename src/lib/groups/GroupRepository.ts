import type {
  ExclusionPair,
  Group,
  GroupDetails,
  GroupMode,
  GroupPreview,
  Match,
  WishList,
} from '@/lib/domain/types';

export interface NewGroup extends GroupDetails {
  /** Chosen by the caller, so that repeating a failed `createGroup` creates one group. */
  id: string;
  mode: GroupMode;
  /** Multi mode: the participant to add and claim for this phone, if the organizer takes part. */
  organizerName: string | null;
}

export interface DrawOptions {
  /** The draw to replace, or null for the first. A stale value resolves without drawing. */
  previousDrawId: string | null;
  allowUnclaimed: boolean;
}

/**
 * The groups on this phone, in either mode. Methods reject with `AppError`.
 * `listGroups` and `getGroup` read SQLite only; `GroupSync` keeps multi-mode groups current.
 */
export interface GroupRepository {
  /** Returns the unexpired groups in no particular order. */
  listGroups(): Promise<Group[]>;
  /** Returns null for a group that is unknown, deleted or expired. */
  getGroup(groupId: string): Promise<Group | null>;
  createGroup(newGroup: NewGroup): Promise<void>;
  updateGroup(groupId: string, details: GroupDetails): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
  /** Deletes the rows, photo files and cached images of expired groups. */
  deleteExpiredGroups(): Promise<void>;

  /** Adds all of `names` or none. */
  addParticipants(groupId: string, names: readonly string[]): Promise<void>;
  renameParticipant(groupId: string, participantId: string, name: string): Promise<void>;
  deleteParticipant(groupId: string, participantId: string): Promise<void>;
  /** Stores the resized JPEG at `imageUri` as the photo. Null removes the photo. */
  setPhoto(groupId: string, participantId: string, imageUri: string | null): Promise<void>;

  /** Pairs that are excluded already are ignored. */
  addExclusions(groupId: string, pairs: readonly ExclusionPair[]): Promise<void>;
  removeExclusions(groupId: string, exclusionIds: readonly string[]): Promise<void>;

  drawNames(groupId: string, options: DrawOptions): Promise<void>;
  getMatch(groupId: string, giverId: string): Promise<Match>;
  /** Has no effect if `drawId` is no longer the group's draw. */
  markSeen(groupId: string, participantId: string, drawId: string): Promise<void>;

  getWishList(groupId: string, participantId: string): Promise<WishList>;
  /** Stores `items` and `draft` on the phone. In multi mode, changed `items` are then queued. */
  saveWishList(
    groupId: string,
    participantId: string,
    wishList: Pick<WishList, 'items' | 'draft'>,
  ): Promise<void>;
}

export type ReleaseReason = 'newPhone' | 'wrongPerson' | 'leave';

/** Joining and leaving multi-mode groups. Methods reject with `AppError`. */
export interface MembershipRepository {
  findGroupByCode(joinCode: string): Promise<GroupPreview>;
  claimName(preview: GroupPreview, participantId: string): Promise<void>;
  /** Asks the organizer to add `name`. The group is then listed as `requestPending`. */
  requestToJoin(preview: GroupPreview, name: string): Promise<void>;
  answerJoinRequest(
    groupId: string,
    requestId: string,
    decision: 'approved' | 'declined',
  ): Promise<void>;
  /** Unbinds the name from its phone. The group stays on that phone. */
  releaseName(groupId: string, participantId: string, reason: ReleaseReason): Promise<void>;
  /** Removes the group from this phone. Before the draw it releases the name or request first. */
  leaveGroup(groupId: string): Promise<void>;
  savePushToken(groupId: string, pushToken: string | null): Promise<void>;
}

/** Exchanges changes to multi-mode groups with the server. */
export interface GroupSync {
  /** Refetches every group and delivers queued edits. Never rejects: the cache stays as it is. */
  syncGroups(): Promise<void>;
  /** Keeps live connections open, and syncs on reconnect, until the returned function is called. */
  startLiveUpdates(): () => void;
}

export interface Repositories {
  groups: GroupRepository;
  memberships: MembershipRepository;
  sync: GroupSync;
  /** Calls `listener` after each stored change to a group. Returns the unsubscribe function. */
  subscribeToChanges(listener: (groupId: string) => void): () => void;
}
