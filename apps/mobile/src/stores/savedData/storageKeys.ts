export const FORMAT_VERSION = 1;

// The version is part of every key, so this version cannot overwrite what a later one wrote.
const KEY_PREFIX = `mathani/v${FORMAT_VERSION}/`;

export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const POSITION_KEY = `${KEY_PREFIX}position`;
export const SEARCH_HISTORY_KEY = `${KEY_PREFIX}search-history`;
export const ACKNOWLEDGEMENT_KEY = `${KEY_PREFIX}acknowledgement`;
export const RELOAD_ATTEMPT_KEY = `${KEY_PREFIX}reload-attempt`;

/** One key a surah keeps every value far below Android's limit of about 2 MB a key. */
export function getBookmarksKey(surahNumber: number): string {
  return `${KEY_PREFIX}bookmarks/${surahNumber}`;
}

export function findHighestFormatVersion(keys: readonly string[]): number {
  const versions = keys.map((key) => Number(/^mathani\/v(\d+)\//.exec(key)?.[1] ?? 0));
  return Math.max(FORMAT_VERSION, ...versions);
}
