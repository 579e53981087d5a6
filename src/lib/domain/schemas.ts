import { z } from 'zod/v3';

import { parseBudgetAmount } from './budget';
import { LIMITS } from './limits';
import { countCharacters, getNameKey, normalizeText } from './text';
import type { NamedEntry } from './types';

/** Parses typed text into a `Value`. */
type FieldSchema<Value> = z.ZodType<Value, z.ZodTypeDef, string>;

function createTextSchema(maxLength: number, emptyMessage: string): FieldSchema<string> {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => text !== '', emptyMessage)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      (text) => ({
        message: `That’s ${countCharacters(text)} characters. The limit is ${maxLength}.`,
      }),
    );
}

export const groupNameSchema = createTextSchema(LIMITS.groupNameLength, 'Give your group a name.');
export const participantNameSchema = createTextSchema(LIMITS.participantNameLength, 'Type a name.');
export const wishSchema = createTextSchema(LIMITS.wishLength, 'Type a wish.');

export const budgetSchema: FieldSchema<number> = z
  .string()
  .transform(parseBudgetAmount)
  .pipe(
    z
      .number({ message: 'Enter one amount, like 25 or 12.50.' })
      .max(LIMITS.budgetAmount, `The limit is ${LIMITS.budgetAmount.toLocaleString('en-US')}.`),
  );

/** The normalized value of a field, or the message to show beside it. */
export type FieldResult<Value> = { value: Value; error: null } | { value: null; error: string };

export function validateField<Value>(schema: FieldSchema<Value>, text: string): FieldResult<Value> {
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
