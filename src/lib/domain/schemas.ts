import * as z from 'zod/mini';

import { parseBudgetAmount } from './budget';
import { LIMITS } from './limits';
import { countCharacters, getNameKey, normalizeText } from './text';
import type { NamedEntry } from './types';

function createTextSchema(maxLength: number, emptyMessage: string): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(normalizeText),
    z.minLength(1, emptyMessage),
    z.refine((text: string) => countCharacters(text) <= maxLength, {
      error: ({ input }) =>
        `That’s ${countCharacters(String(input))} characters. The limit is ${maxLength}.`,
    }),
  );
}

export const groupNameSchema = createTextSchema(LIMITS.groupNameLength, 'Give your group a name.');
export const participantNameSchema = createTextSchema(LIMITS.participantNameLength, 'Type a name.');
export const wishSchema = createTextSchema(LIMITS.wishLength, 'Type a wish.');

export const budgetSchema = z.pipe(
  z.pipe(z.string(), z.transform(parseBudgetAmount)),
  z
    .number('Enter one amount, like 25 or 12.50.')
    .check(
      z.lte(LIMITS.budgetAmount, `The limit is ${LIMITS.budgetAmount.toLocaleString('en-US')}.`),
    ),
);

/** The normalized value of a field, or the message to show beside it. */
export type FieldResult<Value> = { value: Value; error: null } | { value: null; error: string };

export function validateField<Value>(
  schema: z.ZodMiniType<Value, string>,
  text: string,
): FieldResult<Value> {
  const result = schema.safeParse(text);
  if (result.success) return { value: result.data, error: null };
  return { value: null, error: result.error.issues.map((issue) => issue.message).join(' ') };
}

/** Maps the duplicate key of each entry's name to that name. */
export function indexNames(entries: readonly NamedEntry[]): Map<string, string> {
  return new Map(entries.map(({ name }) => [getNameKey(name), name]));
}

/** Validates `text` as a participant name that is not in `namesByKey` (see `indexNames`). */
export function validateParticipantName(
  text: string,
  namesByKey: ReadonlyMap<string, string>,
): FieldResult<string> {
  const existingName = namesByKey.get(getNameKey(text));
  if (existingName === undefined) return validateField(participantNameSchema, text);
  return { value: null, error: `${existingName} is already in this group. Add an initial?` };
}
