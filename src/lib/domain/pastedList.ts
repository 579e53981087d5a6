import { LIMITS } from './limits';
import { indexNames, validateParticipantName, type FieldResult } from './schemas';
import { getNameKey, normalizeText } from './text';
import type { NamedEntry } from './types';

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const NAME_SEPARATOR = /[,;\t，；、،]/;
const TRAILING_SEPARATOR = /\s*[,;，；、،]+$/;
/** A bullet, a checkbox or numbering. "50 Cent" and "1.5 l flask" have none. */
const LIST_MARKER =
  /^\s*(?:(?:[-*•·‣⁃▪◦●○–—☐☑✓✔]|\[[ xX]?\])\s*|\(?\d{1,3}(?:[.):](?!\d)|\s+[-–]\s|\t)\s*)+/;

function cleanEntries(entries: readonly string[]): string[] {
  return entries
    .map((entry) => normalizeText(entry.replace(LIST_MARKER, '')))
    .filter((entry) => entry !== '');
}

/** Returns the non-blank lines of `text`, normalized and without their list markers. */
export function splitLines(text: string): string[] {
  return cleanEntries(text.split(LINE_BREAK));
}

/** Returns the names in `text`: one a line, or separated by commas if there is a single line. */
export function parseNameList(text: string): string[] {
  const lines = splitLines(text);
  const entries =
    lines.length > 1
      ? lines.map((line) => line.replace(TRAILING_SEPARATOR, ''))
      : text.replace(LIST_MARKER, '').split(NAME_SEPARATOR);
  return cleanEntries(entries);
}

/** Validates each of `names` against `participants` and the names before it. */
export function validateNameList(
  names: readonly string[],
  participants: readonly NamedEntry[],
): FieldResult<string>[] {
  const namesByKey = indexNames(participants);
  const listedKeys = new Set<string>();
  return names.map((name) => {
    const result = validateParticipantName(name, namesByKey);
    if (result.error !== null) return result;
    const key = getNameKey(name);
    if (listedKeys.has(key)) {
      return { value: null, error: `${result.value} is on this list twice. Add an initial?` };
    }
    listedKeys.add(key);
    return result;
  });
}

/** Returns by how many people the limit is exceeded if `addedCount` join `participantCount`. */
export function countExcessParticipants(participantCount: number, addedCount: number): number {
  return Math.max(0, participantCount + addedCount - LIMITS.participantCount);
}
