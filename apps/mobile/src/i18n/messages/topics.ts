import type { MessageCatalog } from '../types';

export const TOPICS_MESSAGES = {} satisfies MessageCatalog;
