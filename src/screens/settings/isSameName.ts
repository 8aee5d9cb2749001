import {getAliasKey} from '../../domain';

/** iOS replaces typed quotes and dashes with typographic ones, and Android does not. */
const QUOTES_AND_DASHES = /['"‘’“”–—-]/g;

function getNameKey(name: string): string {
  return getAliasKey(name).replace(QUOTES_AND_DASHES, '');
}

/** Ignores case, accents, spaces, quotes and dashes. Blank text matches no name. */
export function isSameName(typedText: string, name: string): boolean {
  return typedText.trim() !== '' && getNameKey(typedText) === getNameKey(name);
}
