import { normalizeText } from './text';

export interface WishLink {
  /** An http or https URL. */
  url: string;
  /** The host that `url` leads to, without a leading `www.`. */
  hostname: string;
}

/** A web address, optionally inside brackets. */
const LINK_PATTERN = /[(<]?\b((?:https?:\/\/|www\.)[^\s<>]+)>?/gi;
const TRAILING_PUNCTUATION = /[.,;:!?'"’”]+$/;

function parseLink(candidate: string): WishLink | null {
  let address = candidate.replace(TRAILING_PUNCTUATION, '');
  if (address.split(')').length > address.split('(').length) address = address.replace(/\)$/, '');
  const url = /^www\./i.test(address) ? `https://${address}` : address;
  try {
    const { href, hostname } = new URL(url);
    return { url: href, hostname: hostname.replace(/^www\./, '') };
  } catch {
    return null;
  }
}

/** Splits `wishItem` into its web links and the remaining text. Other URL schemes stay text. */
export function extractWishLinks(wishItem: string): { text: string; links: WishLink[] } {
  const links: WishLink[] = [];
  const text = wishItem.replace(LINK_PATTERN, (match, candidate: string) => {
    const link = parseLink(candidate);
    if (!link) return match;
    links.push(link);
    return '';
  });
  return { text: normalizeText(text), links };
}
