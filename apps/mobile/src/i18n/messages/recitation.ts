import type { MessageCatalog } from '../types';

export const RECITATION_MESSAGES = {} satisfies MessageCatalog;
