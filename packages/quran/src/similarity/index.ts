export * from './opening';
export * from './pairs';
export * from './passageCodec';
export * from './passages';
export * from './scope';
export * from './wordDiff';
export { listWords } from './words';
