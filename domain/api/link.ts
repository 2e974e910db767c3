import { z } from 'zod';

const MAX_LINK_LENGTH = 2048;
/** Matches "https:" and "mailto:", but not the host and port in "example.com:8080". */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;
const HTTP_PREFIX_PATTERN = /^https?:\/\//i;
const DOMAIN_PREFIX_PATTERN = /^[^\s/.@]+\.[^\s/@]{2,}(?:\/|$)/;

/** Takes the link out of shared text such as "Lentil soup https://example.com/soup". */
function extractLink(text: string): string {
  if (HTTP_PREFIX_PATTERN.test(text) && !text.includes('\n')) return text;
  const [link, ...otherLinks] = text.split(/\s+/).filter((word) => HTTP_PREFIX_PATTERN.test(word));
  return link !== undefined && otherLinks.length === 0 ? link : text;
}

function addMissingScheme(link: string): string {
  return !SCHEME_PATTERN.test(link) && DOMAIN_PREFIX_PATTERN.test(link) ? `https://${link}` : link;
}

/** Parses a typed or pasted link into an absolute http or https URL. */
export const linkSchema = z
  .string()
  .trim()
  .min(1, 'Paste a link to a recipe')
  .max(MAX_LINK_LENGTH, 'That link is too long')
  .transform((text) => addMissingScheme(extractLink(text)))
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: 'Use a link that starts with http or https' }));
