export { createTextMatcher } from './textMatcher';
export type * from './types';
