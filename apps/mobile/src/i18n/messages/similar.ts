import type { MessageCatalog } from '../types';

export const SIMILAR_MESSAGES = {} satisfies MessageCatalog;
