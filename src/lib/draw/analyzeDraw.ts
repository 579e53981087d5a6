import { MIN_PARTICIPANT_COUNT } from '@/lib/domain/limits';
import type { ExclusionPair } from '@/lib/domain/types';

import { findBlockingExclusion } from './blockingExclusion';
import { createDrawGraph } from './drawGraph';
import { findForcedReceivers } from './forcedMatches';
import { findMatching, getConflictReceivers } from './matching';

export interface PossibleDraw<Person> {
  status: 'possible';
  /** Exclusions are symmetric, so the two of a forced pair always draw each other. */
  forcedPairs: [Person, Person][];
}

export interface ImpossibleDraw<Person, Pair> {
  status: 'impossible';
  /** These givers outnumber `availableReceivers`, the only receivers that they are allowed. */
  conflictingGivers: Person[];
  availableReceivers: Person[];
  /** The conflicting giver with the fewest allowed receivers, and the count of those. */
  mostConstrained: Person;
  mostConstrainedReceiverCount: number;
  /** An exclusion whose removal makes the draw possible, and its two participants. */
  blocking: { exclusion: Pair; participants: [Person, Person] } | null;
  /** The fewest added participants without exclusions that make the draw possible. */
  missingParticipantCount: number;
}

export type DrawAnalysis<Person, Pair> =
  | { status: 'tooFewParticipants'; missingParticipantCount: number }
  | PossibleDraw<Person>
  | ImpossibleDraw<Person, Pair>;

/** Determines whether a draw exists, with its forced matches or the cause and remedies if not. */
export function analyzeDraw<Person extends { id: string }, Pair extends ExclusionPair>(
  participants: readonly Person[],
  exclusions: readonly Pair[],
): DrawAnalysis<Person, Pair> {
  if (participants.length < MIN_PARTICIPANT_COUNT) {
    return {
      status: 'tooFewParticipants',
      missingParticipantCount: MIN_PARTICIPANT_COUNT - participants.length,
    };
  }

  const getPerson = (index: number): Person => participants[index]!;
  const graph = createDrawGraph({ participantIds: participants.map(({ id }) => id), exclusions });
  const matching = findMatching(graph);
  const { giverByReceiver, conflicts } = matching;

  const [conflict] = conflicts;
  if (!conflict) {
    const forcedPairs = findForcedReceivers(graph, giverByReceiver)
      .filter((receiver) => receiver < giverByReceiver[receiver]!)
      .sort(compareIndexes)
      .map((receiver): [Person, Person] => [
        getPerson(receiver),
        getPerson(giverByReceiver[receiver]!),
      ]);
    return { status: 'possible', forcedPairs };
  }

  const exclusion = findBlockingExclusion(graph, matching, exclusions);
  const mostConstrainedGiver = conflict.givers[0]!;
  const receivers = getConflictReceivers(graph, conflict);
  // The search stops at one giver too many. Listing all who share the limit names a whole household.
  const givers = graph.giverOrder.filter((giver) =>
    graph.allowedReceivers[giver]!.every((receiver) => receivers.has(receiver)),
  );
  return {
    status: 'impossible',
    conflictingGivers: givers.map(getPerson),
    availableReceivers: [...receivers].sort(compareIndexes).map(getPerson),
    mostConstrained: getPerson(mostConstrainedGiver),
    mostConstrainedReceiverCount: graph.allowedReceivers[mostConstrainedGiver]!.length,
    blocking: exclusion && {
      exclusion,
      participants: participants.filter(
        ({ id }) => id === exclusion.aId || id === exclusion.bId,
      ) as [Person, Person],
    },
    // Each added participant takes one unmatched giver's gift and gives to one unmatched receiver.
    missingParticipantCount: conflicts.length,
  };
}

function compareIndexes(a: number, b: number): number {
  return a - b;
}
