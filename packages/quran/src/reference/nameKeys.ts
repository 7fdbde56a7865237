import { foldDistinct, listLooseQueryKeys, removeHamzas } from '../search/folding';
import { getWordLanguage } from '../search/words';

/** A name reduced so that its usual spellings coincide, with and without its article. */
export interface NameKeys {
  /** Unifies only what every transliteration treats as equal, so ordinary words rarely collide. */
  strict: string[];
  /** Also unifies the regional spellings of a sound: Kawthar, Kausar and Kautsar. */
  loose: string[];
}

/** The article before a space, as "al" joined to the name, or assimilated and joined (Annisa). */
const LATIN_ARTICLE = /^(?:(?:the|[aeu](?:[lnrstdz]|[stdz]h|sy|dz)) |[ae]l|[ae]([nrstdz]h?)(?=\1))/;

/** The Persian linking vowel of Aal-i-Imran and Surah-e-Yasin. */
const LINKING_VOWEL = /(^| )[ie] /;

function foldTransliteration(name: string): string {
  return name
    .replace(/ /g, '')
    .replace(/aa+/g, 'a')
    .replace(/ee|ii/g, 'i')
    .replace(/oo|ou|uu/g, 'u')
    .replace(/aw/g, 'au')
    .replace(/ay/g, 'ai')
    .replace(/q/g, 'k')
    .replace(/(..a)h$/, '$1');
}

/**
 * Two spellings have two readings each. "th" is the s of Kausar or, in Indonesian, the t of Tariq;
 * "e" before h is the i of Fateha or the a of Rehman.
 */
function listRegionalKeys(strictKey: string): string[] {
  const key = strictKey
    .replace(/ow/g, 'au')
    .replace(/e[iy]/g, 'ai')
    .replace(/[sc]h|sy|ts/g, 's')
    .replace(/dj/g, 'j')
    .replace(/d[hz]|zh?/g, 'd')
    .replace(/y|e(?!h)/g, 'i')
    .replace(/[owv]/g, 'u');
  // A double l is kept so that Allah does not become Al-A'la.
  return ['s', 't']
    .flatMap((consonant) =>
      ['i', 'a'].map((vowel) => key.replace(/th/g, consonant).replace(/e/g, vowel)),
    )
    .map((reading) => reading.replace(/([^l])\1+/g, '$1'));
}

function createArabicKeys(name: string): NameKeys {
  const spellings = [name, name.replace(/^ال/, '')].map((text) => text.replace(/ /g, ''));
  return {
    strict: foldDistinct([...spellings, ...spellings.map(removeHamzas)]),
    loose: spellings.flatMap(listLooseQueryKeys).map((key) => key.replace(/اء$/, 'ا')),
  };
}

/** `words` must come from `extractWords`. */
export function createNameKeys(words: readonly string[]): NameKeys {
  const name = words.join(' ');
  if (getWordLanguage(name) === 'ar') return createArabicKeys(name);
  const unlinkedName = name.replace(LINKING_VOWEL, '$1');
  const strict = [unlinkedName, unlinkedName.replace(LATIN_ARTICLE, '')]
    .map(foldTransliteration)
    .filter((key) => key !== '');
  return { strict, loose: strict.flatMap(listRegionalKeys) };
}

export function hasCommonKey(keys: readonly string[], otherKeys: readonly string[]): boolean {
  return keys.some((key) => otherKeys.includes(key));
}
