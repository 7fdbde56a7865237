import type { MessageCatalog } from '../types';

export const SETTINGS_MESSAGES = {} satisfies MessageCatalog;
