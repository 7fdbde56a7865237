export { createReferenceResolver, type ReferenceResolver } from './resolver';
export type * from './types';
