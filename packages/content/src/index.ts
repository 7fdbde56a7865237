export * from './counts';
export * from './divisions';
export * from './surahs';
export * from './verses';
