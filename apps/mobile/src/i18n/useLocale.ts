import type { Language } from '@mathani/quran';
import { createContext, use } from 'react';
import { createLocale, type Locale } from './locale';

const LOCALES = { ar: createLocale('ar'), en: createLocale('en') };

export const LanguageContext = createContext<Language>('en');

export function useLocale(): Locale {
  return LOCALES[use(LanguageContext)];
}
