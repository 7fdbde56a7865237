export * from './arrays';
export * from './citation';
export * from './counts';
export * from './digits';
export * from './normalization';
export * from './numbers';
export * from './surah';
export type * from './types';
export * from './verseId';
