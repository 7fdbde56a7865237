import type { MessageCatalog } from '../types';

export const SEARCH_MESSAGES = {} satisfies MessageCatalog;
