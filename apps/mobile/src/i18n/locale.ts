import { getSurah } from '@mathani/content';
import type { Language, VerseLocation } from '@mathani/quran';
import { ar, en } from 'make-plural/cardinals';
import { MESSAGES, type MessageKey } from './messages';
import type { Message, MessageParameters } from './types';

export interface Locale {
  language: Language;
  isRtl: boolean;
  formatMessage: (key: MessageKey, parameters?: MessageParameters) => string;
  /** `6,236` or `٦٬٢٣٦`. */
  formatNumber: (value: number) => string;
  /** `2:255` or `٢:٢٥٥`. */
  formatReference: (location: VerseLocation) => string;
  /** `Al-Baqara 2:255` or `البقرة ٢:٢٥٥`. */
  formatVerseTitle: (location: VerseLocation) => string;
  getSurahName: (surahNumber: number) => string;
  getTitle: (item: { titleAr: string; titleEn: string }) => string;
}

const PLURAL_RULES = { ar, en };
const LATIN_NUMBER_SYMBOLS = '0123456789,.';
const ARABIC_NUMBER_SYMBOLS = '٠١٢٣٤٥٦٧٨٩٬٫';

// Intl's default digits for Arabic differ between platforms, so Latin output is transliterated.
const latinNumberFormat = new Intl.NumberFormat('en-US');

export function createLocale(language: Language): Locale {
  const formatNumber: Locale['formatNumber'] = (value) => {
    const text = latinNumberFormat.format(value);
    if (language === 'en') return text;
    return text.replace(/[\d,.]/g, (symbol) =>
      ARABIC_NUMBER_SYMBOLS.charAt(LATIN_NUMBER_SYMBOLS.indexOf(symbol)),
    );
  };

  const formatMessage: Locale['formatMessage'] = (key, parameters = {}) => {
    const message: Message = MESSAGES[key];
    const forms = message[language];
    const template =
      typeof forms === 'string'
        ? forms
        : (forms[PLURAL_RULES[language](parameters.count ?? 0)] ?? forms.other);
    return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
      const value = parameters[name] ?? placeholder;
      return typeof value === 'number' ? formatNumber(value) : value;
    });
  };

  const formatReference: Locale['formatReference'] = ({ surah, verse }) =>
    `${formatNumber(surah)}:${formatNumber(verse)}`;

  const getSurahName: Locale['getSurahName'] = (surahNumber) =>
    getSurah(surahNumber)[language === 'ar' ? 'nameAr' : 'nameEn'];

  return {
    language,
    isRtl: language === 'ar',
    formatMessage,
    formatNumber,
    formatReference,
    formatVerseTitle: (location) => `${getSurahName(location.surah)} ${formatReference(location)}`,
    getSurahName,
    getTitle: (item) => (language === 'ar' ? item.titleAr : item.titleEn),
  };
}
