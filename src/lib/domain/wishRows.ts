import { LIMITS } from './limits';
import { splitLines } from './pastedList';
import { type FieldResult, validateField, wishSchema } from './schemas';
import { normalizeText } from './text';
import type { WishList } from './types';

type StoredWishes = Pick<WishList, 'items' | 'draft'>;

/** Validates the editor's rows in order. A blank row has neither a value nor an error. */
export function validateWishRows(texts: readonly string[]): (FieldResult<string> | null)[] {
  let validCount = 0;
  return texts.map((text) => {
    if (normalizeText(text) === '') return null;
    const result = validateField(wishSchema, text);
    if (result.error !== null) return result;
    validCount += 1;
    if (validCount <= LIMITS.wishCount) return result;
    return {
      value: null,
      error: `A list holds ${LIMITS.wishCount} wishes. Remove one to fit this.`,
    };
  });
}

/** Valid rows become items. The others stay whole in the draft, one a line. */
export function toStoredWishes(texts: readonly string[]): StoredWishes {
  const results = validateWishRows(texts);
  return {
    items: results.flatMap((result) => result?.value ?? []),
    draft: texts
      .filter((_, index) => results[index]?.error)
      .map(normalizeText)
      .join('\n'),
  };
}

export function toWishRows({ items, draft }: StoredWishes): string[] {
  return [...items, ...draft.split('\n').filter((line) => line !== '')];
}

/** Returns the wishes in submitted `text`. Only a list of several lines loses its markers. */
export function parseWishes(text: string): string[] {
  const lines = splitLines(text);
  return lines.length > 1 ? lines : [normalizeText(text)].filter((wish) => wish !== '');
}
