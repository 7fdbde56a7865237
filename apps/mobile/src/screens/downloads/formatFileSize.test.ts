import { expect, it } from 'vitest';
import { createLocale } from '@/i18n/locale';
import { formatFileSize } from './formatFileSize';

it.each([
  [18_400, 'en', '18 KB'],
  [999_600, 'en', '1 MB'],
  [12_340_000, 'en', '12.3 MB'],
  [999_960_000, 'en', '1 GB'],
  [1_664_000_000, 'en', '1.66 GB'],
  [12_340_000, 'ar', '١٢٫٣ ميغابايت'],
])('formats %i bytes in %s as %s', (bytes, language, expected) => {
  expect(formatFileSize(bytes, createLocale(language))).toBe(expected);
});
