/**
 * The particles that attach in front of a word, in their order. Each vowel sign is optional, so a
 * different sign rules the particle out (the ك of كِتَاب), and unvowelled text is judged by letters.
 */
const PARTICLE_PATTERNS = [
  /^أ\u064E?/,
  /^[وف]\u064E?/,
  /^(?:ب\u0650?|ك\u064E?|ل[\u064E\u0650\u0652]?|س\u064E?(?=[يتنأ])|يا)/,
];

/** After the particle ل the article loses its alef. */
const ARTICLE = /^(?:[اآ]|ل[\u064E\u0650]?)ل(?:\u0652|\u0650(?=ا))?/;

/** No word starts with a vowel sign, a vowelless consonant or a long alef, or has one letter. */
const IMPOSSIBLE_STEM =
  /^(?:[\u064B-\u0652\u0670]|[^ل]\u0652|ا(?!ل\u0650ا).[\u064B-\u0650](?!\u0651)|.?[\u064B-\u0652]*$)/;

/** What is left of الله, لله and اللهم is not the word له or لهم. */
const DIVINE_NAME_ENDING = /^ل(?:\u0651\u064E|\u064E\u0651)ه(?:[\u064E-\u0650]$|\u064Fم)/;

function removePrefix(word: string, prefix: RegExp): string[] {
  const stem = word.replace(prefix, '');
  return stem === word || IMPOSSIBLE_STEM.test(stem) || DIVINE_NAME_ENDING.test(stem) ? [] : [stem];
}

/** What remains of an Arabic word after each possible run of particles: وبالحق gives بالحق, الحق, حق. */
export function listStems(word: string): string[] {
  return [...PARTICLE_PATTERNS, ARTICLE]
    .reduce(
      (stems, prefix) => [...stems, ...stems.flatMap((stem) => removePrefix(stem, prefix))],
      [word],
    )
    .slice(1)
    .filter((stem) => !stem.startsWith('ل\u0652'));
}
