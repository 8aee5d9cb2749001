const STOP_WORDS = ['the', 'and', 'of'];

/** Returns the first character of each of the first two words that are not STOP_WORDS, in upper case. */
export function getInitials(name: string): string {
  const words = name.split(/[\s&+"“(–-]+/).filter(word => word !== '');
  const significantWords = words.filter(word => !STOP_WORDS.includes(word.toLowerCase()));
  return (significantWords.length > 0 ? significantWords : words)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** Joins the parts that are set with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Uses no-break spaces, so that a narrow row wraps before `text` and not inside it. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when text contains every word of query, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
