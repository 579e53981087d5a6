import type { AppErrorCode } from './errors';

export const REVEAL_STYLE_IDS = [
  'golden',
  'frost',
  'northernLights',
  'candyCane',
  'fireside',
  'starryNight',
] as const;

export type RevealStyleId = (typeof REVEAL_STYLE_IDS)[number];

/** `single`: stored on one shared phone. `multi`: stored on the server, one phone a participant. */
export type GroupMode = 'single' | 'multi';

/** A calendar date as `YYYY-MM-DD`, without a time zone. */
export type CalendarDate = string;

/** An instant in ISO 8601 format. */
export type Timestamp = string;

/** The fields of a group that stay editable after the draw. */
export interface GroupDetails {
  name: string;
  budgetAmount: number;
  currency: string;
  exchangeDate: CalendarDate;
  revealStyle: RevealStyleId;
}

/** An image source: a local file, or a server URL with its authorization header. */
export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Delivery state of an edit. Edits to a single-mode group are always `saved`. */
export type DeliveryState =
  { status: 'saved' } | { status: 'queued' } | { status: 'refused'; errorCode: AppErrorCode };

export interface Participant {
  id: string;
  name: string;
  photo: PhotoSource | null;
  photoDelivery: DeliveryState;
  /** Always false in single mode. */
  isClaimed: boolean;
  /** Whether the participant has opened their match of the current `drawId`. */
  seen: boolean;
}

/** An unordered pair of participants who must not draw each other. */
export interface ExclusionPair {
  aId: string;
  bId: string;
}

export interface Exclusion extends ExclusionPair {
  id: string;
}

export interface NamedEntry {
  id: string;
  name: string;
}

/** This phone's membership status in a group. Only `active` grants access to participants. */
export type MembershipStatus = 'active' | 'requestPending' | 'requestDeclined' | 'released';

export interface Viewer {
  membershipStatus: MembershipStatus;
  /** Always true in single mode. */
  isOrganizer: boolean;
  /** The participant that this phone has claimed. Always null in single mode. */
  participantId: string | null;
}

/** A group as this phone may see it. It holds neither assignments nor wish lists. */
export interface Group extends GroupDetails {
  id: string;
  mode: GroupMode;
  /** An expired group is deleted, so no status stands for it. */
  status: 'setup' | 'drawn';
  joinCode: string | null;
  createdAt: Timestamp;
  expiresAt: Timestamp;
  drawId: string | null;
  /** Whether `drawId` replaced an earlier draw that this phone knew of. */
  isRedrawn: boolean;
  /** In insertion order. */
  participants: Participant[];
  exclusions: Exclusion[];
  /** Pending "I'm not listed" requests. Empty unless the viewer is the organizer. */
  joinRequests: NamedEntry[];
  viewer: Viewer;
}

/** What a join code discloses before a claim. */
export interface GroupPreview extends GroupDetails {
  id: string;
  joinCode: string;
  status: Group['status'];
  createdAt: Timestamp;
  expiresAt: Timestamp;
  participantCount: number;
  unclaimedParticipants: NamedEntry[];
}

/** One giver's receiver. */
export interface Match {
  drawId: string;
  receiver: NamedEntry & { photo: PhotoSource | null; wishItems: string[] };
}

export interface WishList {
  items: string[];
  /** Typed text that is not an item yet. It never leaves the phone. */
  draft: string;
  delivery: DeliveryState;
}
