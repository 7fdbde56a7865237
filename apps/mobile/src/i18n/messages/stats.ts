import type { MessageCatalog } from '../types';

export const STATS_MESSAGES = {} satisfies MessageCatalog;
