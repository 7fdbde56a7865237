export { createReferenceResolver } from './resolver';
export type * from './types';
