import type { MessageCatalog } from '../types';

export const BOOKMARKS_MESSAGES = {} satisfies MessageCatalog;
