export { createQueryContext, type QueryContext } from './context';
export { foldDistinct, foldWord, removeHamzas } from './folding';
export { findSearchHelp, type SearchAlternative, type SearchHelp } from './help';
export {
  buildIndex,
  type FormKey,
  type IndexedForm,
  type IndexedToken,
  type JoinedForm,
} from './indexBuilder';
export { SpellingTier, type EncodedIndex } from './indexFormat';
export { listStems } from './particles';
export { findVerses, RESULT_ROW_LIMIT, runSearch } from './search';
export { createNameScorer, createTitleKeys, createTitleMatcher, type TitleKeys } from './titles';
export type * from './types';
export { listWordForms, type WordForm, type WordFormAnalysis } from './wordForms';
export { extractWords } from './words';
