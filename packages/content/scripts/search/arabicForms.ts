import {
  extractWords,
  foldDistinct,
  listStems,
  removeHamzas,
  SpellingTier,
  type FormKey,
  type IndexedForm,
} from '@mathani/quran/search';

const DAGGER_ALEF = '\u0670';
const SUKUN = '\u0652';

/** Small waws, small yas and combining hamzas, which a diacritic stripper removes. */
const SMALL_LETTERS = /[\u0654\u06E7\u06E5\u06E6]/g;

/** IndoPak texts omit it: رَاٰ for رَءَا. */
const HAMZA_BEFORE_ALEF = /ء[\u064B\u064E](?=ا)/g;

/** Nouns that the Quran sometimes ends with ت, and that people type with ة. */
const OPEN_TA_NOUNS =
  'ابنت امرأت بقيت بينت جمالت جنت رحمت سنت شجرت غيابت فطرت قرت كلمت لعنت مرضات معصيت نعمت'.split(
    ' ',
  );

function removeVowels(word: string): string {
  return extractWords(word).join('');
}

function removeVowelsAndDaggers(word: string): string {
  return removeVowels(word).replaceAll(DAGGER_ALEF, '');
}

/** Keeps or drops each dagger alef: السمٰوٰت is also written السموات and السموت. */
function listDaggerVariants(word: string): string[] {
  const [firstPart = '', ...otherParts] = word.split(DAGGER_ALEF);
  return otherParts.reduce(
    (variants, part) =>
      variants.flatMap((variant) => [variant + part, variant + DAGGER_ALEF + part]),
    [firstPart],
  );
}

function listEverydaySpellings(everydayWord: string, mushafWord: string): string[] {
  const text = removeVowelsAndDaggers(everydayWord);
  const spellings = [text];
  // A final ت with sukun is a verb's ending, as in لَعَنَتْ.
  const stems = [everydayWord, ...listStems(everydayWord)].filter((stem) => !stem.endsWith(SUKUN));
  if (stems.some((stem) => OPEN_TA_NOUNS.includes(removeVowelsAndDaggers(stem)))) {
    spellings.push(text.replace(/ت$/, 'ة'));
  }
  // Everyday texts differ on whether to follow the mushaf's final ى, as in الزنى.
  if (removeVowelsAndDaggers(mushafWord).endsWith('ى')) spellings.push(text.replace(/ا$/, 'ى'));
  spellings.push(text.replace(/مائ(?=[ةت])/, 'مئ'));
  return spellings;
}

/** Both words are vowelled. Their particles have the same letters, so one offset serves both. */
export function createArabicForm(everydayWord: string, mushafWord: string): IndexedForm {
  const text = removeVowelsAndDaggers(everydayWord);
  const stemOffsets = listStems(everydayWord).map(
    (stem) => text.length - removeVowelsAndDaggers(stem).length,
  );
  const spellingsByTier = [
    [SpellingTier.everyday, listEverydaySpellings(everydayWord, mushafWord)],
    [SpellingTier.mushaf, [removeVowels(mushafWord), removeVowels(everydayWord)]],
    [
      SpellingTier.loose,
      [mushafWord, mushafWord.replace(SMALL_LETTERS, ''), mushafWord.replace(HAMZA_BEFORE_ALEF, '')]
        .map(removeVowels)
        .flatMap(listDaggerVariants),
    ],
  ] as const;

  const keys: FormKey[] = [];
  for (const [tier, spellings] of spellingsByTier) {
    for (const offset of [0, ...stemOffsets]) {
      const stems = spellings.map((spelling) => spelling.slice(offset));
      const isStem = offset > 0;
      for (const key of foldDistinct([...stems, ...stems.map(removeHamzas)])) {
        const isRedundant = keys.some((other) => other.key === key && (isStem || !other.isStem));
        if (!isRedundant) keys.push({ key, tier, isStem, minPrefixLength: 0 });
      }
    }
  }
  return { text, keys };
}
