/** Returns the first character of each of the first two words, in upper case. */
export function getInitials(name: string): string {
  return name
    .split(/[\s&+"“(–-]+/)
    .filter(word => word !== '')
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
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
