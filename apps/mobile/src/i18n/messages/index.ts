import { BOOKMARKS_MESSAGES } from './bookmarks';
import { COMMON_MESSAGES } from './common';
import { READING_MESSAGES } from './reading';
import { RECITATION_MESSAGES } from './recitation';
import { SEARCH_MESSAGES } from './search';
import { SETTINGS_MESSAGES } from './settings';
import { SIMILAR_MESSAGES } from './similar';
import { STATS_MESSAGES } from './stats';
import { TOPICS_MESSAGES } from './topics';

export const MESSAGES = {
  ...BOOKMARKS_MESSAGES,
  ...COMMON_MESSAGES,
  ...READING_MESSAGES,
  ...RECITATION_MESSAGES,
  ...SEARCH_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...SIMILAR_MESSAGES,
  ...STATS_MESSAGES,
  ...TOPICS_MESSAGES,
};

export type MessageKey = keyof typeof MESSAGES;
