/** Input limits. Lengths count Unicode code points, as on the server. */
export const LIMITS = {
  groupNameLength: 40,
  participantNameLength: 30,
  wishLength: 120,
  wishCount: 20,
  budgetAmount: 10_000,
  participantCount: 300,
  exclusionCount: 10_000,
} as const;

export const MIN_PARTICIPANT_COUNT = 3;
