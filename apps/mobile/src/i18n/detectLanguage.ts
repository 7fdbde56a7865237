import type { Language } from '@mathani/quran';

const FIRST_LETTER =
  /([\u0621-\u064A\u066E-\u06D3\uFB50-\uFDFB\uFE70-\uFEFC])|[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/;

/** The language of the first letter of `text`, which sets the direction of what a user typed. */
export function detectLanguage(text: string): Language | undefined {
  const match = FIRST_LETTER.exec(text);
  if (!match) return undefined;
  return match[1] ? 'ar' : 'en';
}
