/** Zero-width spaces and direction marks, which chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const WHITESPACE_RUN = /[\s\u0000-\u001F\u007F-\u009F]+/g;

/** Returns `text` in NFC, trimmed, with each run of whitespace collapsed to one space. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_RUN, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the length of the normalized `text` in code points. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns the key under which two spellings of `name` count as duplicates. */
export function getNameKey(name: string): string {
  return normalizeText(name).toUpperCase().toLowerCase().normalize('NFC');
}

function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

/** Returns the entries whose name contains `query`, ignoring case and diacritics. */
export function filterByName<Entry extends { name: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const queryKey = getSearchKey(query);
  if (queryKey === '') return entries;
  return entries.filter((entry) => getSearchKey(entry.name).includes(queryKey));
}

const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Formats `count` with its noun: "1 pair", "3 pairs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** Formats `names` as "Ana, Ben and Chloé", or "Ana, Ben and 4 others" past `maxNameCount`. */
export function formatNameList(names: readonly string[], maxNameCount = 4): string {
  const parts =
    names.length > maxNameCount
      ? [...names.slice(0, maxNameCount - 1), `${names.length - maxNameCount + 1} others`]
      : names;
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
