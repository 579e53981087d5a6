import { z } from 'zod/v3';

import type { Schemas } from '@/lib/api/types';
import { REVEAL_STYLE_IDS, type GroupPreview } from '@/lib/domain/types';

/** The cached part of the server's group. */
export type GroupSnapshot = Omit<Schemas['Group'], 'drawnAt'>;

type PublicDetails = Omit<GroupPreview, 'participantCount' | 'unclaimedParticipants'>;

const namedEntryShape = { id: z.string(), name: z.string() };

export const snapshotSchema: z.ZodType<GroupSnapshot> = z.object({
  ...namedEntryShape,
  budgetAmount: z.number(),
  currency: z.string(),
  exchangeDate: z.string(),
  revealStyle: z.enum(REVEAL_STYLE_IDS),
  status: z.enum(['setup', 'drawn']),
  joinCode: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
  drawId: z.nullable(z.string()),
  participants: z.array(
    z.object({
      ...namedEntryShape,
      isClaimed: z.boolean(),
      photoId: z.nullable(z.string()),
      seen: z.boolean(),
    }),
  ),
  exclusions: z.array(z.object({ id: z.string(), aId: z.string(), bId: z.string() })),
  joinRequests: z.array(z.object(namedEntryShape)),
  viewer: z.object({ isOrganizer: z.boolean(), participantId: z.nullable(z.string()) }),
});

export const assignmentSchema: z.ZodType<Schemas['Assignment']> = z.object({
  drawId: z.string(),
  receiver: z.object({
    ...namedEntryShape,
    photoId: z.nullable(z.string()),
    wishItems: z.array(z.string()),
  }),
});

/** Returns the snapshot of a phone without access: only what the join code discloses. */
export function createPublicSnapshot(details: PublicDetails): GroupSnapshot {
  return snapshotSchema.parse({
    ...details,
    drawId: null,
    participants: [],
    exclusions: [],
    joinRequests: [],
    viewer: { isOrganizer: false, participantId: null },
  });
}

export function patchParticipant(
  snapshot: GroupSnapshot,
  participantId: string,
  patch: Partial<Schemas['Participant']>,
): GroupSnapshot {
  const participants = snapshot.participants.map((participant) =>
    participant.id === participantId ? { ...participant, ...patch } : participant,
  );
  return { ...snapshot, participants };
}
