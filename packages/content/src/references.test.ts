import { formatVerseId } from '@mathani/quran';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { filterSurahs, findGoToTargets, resolveReference } from './references';
import { SURAHS } from './surahs';

const formatRange = ({ start, end }) => `${formatVerseId(start)}-${formatVerseId(end)}`;
const resolveSurah = (text) => resolveReference(text).reference?.start.surah;
const filterNumbers = (query) => filterSurahs(query).map(({ number }) => number);

describe('resolveReference', () => {
  it.each([
    '2:255',
    ' ٢ : ٢٥٥ ',
    '۲:۲۵۵',
    '2.255',
    '2 255',
    '2/255',
    '2,255',
    '2،255',
    '2-255',
    '２：２５５',
    '002:255',
    '\u200f2\u200e:\u200e255',
    '(2:255)',
    'Q2:255',
    'Quran 2:255',
    'https://quran.com/2/255',
    'surah 2 verse 255',
    'chapter 2, v. 255',
    'baqarah 255',
    'baqara255',
    'Al-Baqara 2:255',
    '2:255 Al-Baqarah',
    'Suratul Baqarah, ayah 255',
    'the cow 255',
    'البقرة ٢٥٥',
    '[البقرة: 255]',
    'سورة البقرة، الآية ٢٥٥',
    'الآية 255 من سورة البقرة',
    'سُورَةُ ٱلْبَقَرَةِ ٢٥٥',
    'سورۃ البقرہ آیت ۲۵۵',
    'بقره 255',
  ])('reads %j as 2:255', (text) => {
    expect(formatRange(resolveReference(text).reference)).toBe('2:255-2:255');
  });

  it.each([
    ['1', '1:1-1:7'],
    ['2:', '2:1-2:286'],
    ['18. Al-Kahf', '18:1-18:110'],
    ['kahf 18', '18:18-18:18'],
    ['2:255-257', '2:255-2:257'],
    ['2:255 – 257', '2:255-2:257'],
    ['2:257-255', '2:255-2:257'],
    ['2:255 to 257', '2:255-2:257'],
    ['2:286-3:2', '2:286-3:2'],
    ['baqarah 2-5', '2:2-2:5'],
    ['Al-Baqara 2:2-5', '2:2-2:5'],
    ['الكهف من ١ إلى ١٠', '18:1-18:10'],
    ['juz 30', '78:1-114:6'],
    ['juz 1', '1:1-2:141'],
    ['page 42', '2:253-2:256'],
  ])('reads %j as the range %s', (text, expected) => {
    expect(formatRange(resolveReference(text).reference)).toBe(expected);
  });

  it.each([
    ['2:300', { code: 'verseOutOfRange', max: 286 }],
    ['2:0', { code: 'verseOutOfRange', max: 286 }],
    ['2:280-290', { code: 'verseOutOfRange', max: 286 }],
    ['fatiha 8', { code: 'verseOutOfRange', max: 7 }],
    ['0', { code: 'surahOutOfRange', max: 114 }],
    ['115:1', { code: 'surahOutOfRange', max: 114 }],
    ['genesis 1', { code: 'surahOutOfRange', max: 114 }],
    ['month', { code: 'surahOutOfRange', max: 114 }],
    ['mercy', { code: 'surahOutOfRange', max: 114 }],
    ['-1', { code: 'surahOutOfRange', max: 114 }],
    ['2:-5', { code: 'verseOutOfRange', max: 286 }],
    ['juz 31', { code: 'juzOutOfRange', max: 30 }],
    ['page 605', { code: 'pageOutOfRange', max: 604 }],
    ['the dawn', { code: 'ambiguousSurah', surahs: [89, 113] }],
    ['Al-Baqara 3:5', { code: 'invalidReference' }],
    ['2:255,257', { code: 'invalidReference' }],
    ['verse 5', { code: 'invalidReference' }],
    [':', { code: 'invalidReference' }],
  ])('rejects %j', (text, error) => {
    expect(resolveReference(text)).toEqual({ error });
  });

  it.each([
    ['the Arabic name', ({ nameAr }) => nameAr],
    ['the Arabic name without its article', ({ nameAr }) => nameAr.replace(/^ال/, '')],
    ['the English name', ({ nameEn }) => nameEn],
    ['the English name without its article', ({ nameEn }) => nameEn.replace(/^A[a-z]h?-/, '')],
    ['the English name without punctuation', ({ nameEn }) => nameEn.replace(/\W/g, '')],
    ['the English name with a plain article', ({ nameEn }) => nameEn.replace(/^A[a-z]h?-/, 'al ')],
  ])('finds every surah by %s', (_, getName) => {
    expect(SURAHS.filter((surah) => resolveSurah(getName(surah)) !== surah.number)).toEqual([]);
  });

  it.each(
    Object.entries({
      Fateha: 1,
      'Al-Fātiḥah': 1,
      Baqoroh: 2,
      Bakara: 2,
      "Ali 'Imran": 3,
      'Aal-e-Imran': 3,
      'Al Imran': 3,
      Nisaa: 4,
      Maidah: 5,
      Taubah: 9,
      براءة: 9,
      Younus: 10,
      Yousef: 12,
      Ibraheem: 14,
      'Bani Israel': 17,
      Kehf: 18,
      Dhuha: 93,
      Mariam: 19,
      Thaha: 20,
      Mominoon: 23,
      المومنون: 23,
      Noor: 24,
      'Asy-Syuara': 26,
      Yaseen: 36,
      'Surah-e-Yasin': 36,
      یٰسٓ: 36,
      Shoora: 42,
      Zariyat: 51,
      Rehman: 55,
      ٱلرَّحْمَـٰن: 55,
      Waqiah: 56,
      Jumuah: 62,
      Tabarak: 67,
      Muzammil: 73,
      Mudassir: 74,
      Muddathir: 74,
      Dahr: 76,
      Lail: 92,
      Zuha: 93,
      Inshirah: 94,
      Teen: 95,
      Zilzal: 99,
      Feel: 105,
      Quraish: 106,
      Kausar: 108,
      Kautsar: 108,
      Kafiroon: 109,
      Lahab: 111,
      Ikhlaas: 112,
      Naas: 114,
    }),
  )('reads the spelling %s as surah %i', (name, expected) => {
    expect(resolveSurah(name)).toBe(expected);
  });
});

describe('findGoToTargets', () => {
  it.each([
    ['2:255', 'verses', '2:255'],
    ['kahf', 'surah', '18:1'],
    ['البقرة ٢٥٥', 'verses', '2:255'],
    ['juz 30', 'juz', '78:1'],
    ['الجزء ٢', 'juz', '2:142'],
    ["Juz' Amma", 'juz', '78:1'],
    ['جزء تبارك', 'juz', '67:1'],
    ['page 42', 'page', '2:253'],
    ['صفحة ٦٠٤', 'page', '112:1'],
    ['Ayat al-Kursi', 'named', '2:255'],
    ['ayatul kursi', 'named', '2:255'],
    ['the throne verse', 'named', '2:255'],
    ['آية الكرسي', 'named', '2:255'],
    ['ايه الكرسى', 'named', '2:255'],
    ['آیت الکرسی', 'named', '2:255'],
    ['آية النور', 'named', '24:35'],
    ['light verse', 'named', '24:35'],
    ['النور', 'surah', '24:1'],
    ['خواتيم البقرة', 'named', '2:285'],
  ])('offers %j as a %s target at %s', (query, kind, verseId) => {
    const targets = findGoToTargets(query);
    expect(targets.map((target) => [target.kind, formatVerseId(target.start)])).toEqual([
      [kind, verseId],
    ]);
  });

  it('offers both surahs that share a meaning', () => {
    expect(findGoToTargets('dawn').map(({ start }) => start.surah)).toEqual([89, 113]);
  });

  it.each([
    '',
    'allah',
    'الله',
    'mercy',
    'then',
    'nor',
    'debt',
    'marry',
    'shore',
    'الدين',
    'kah',
    'page',
    '2:300',
    'من الناس',
    'to mankind',
    'no man',
  ])('offers nothing for %j', (query) => {
    expect(findGoToTargets(query)).toEqual([]);
  });
});

describe('filterSurahs', () => {
  it.each(['', '  ', 'surah', 'سورة'])('lists every surah for %j', (query) => {
    expect(filterSurahs(query)).toHaveLength(114);
  });

  it.each(['11', '١١', '۱۱'])('lists the numbers that start with %s', (query) => {
    expect(filterNumbers(query)).toEqual([11, 110, 111, 112, 113, 114]);
  });

  it('puts a complete name before the names that it starts', () => {
    expect(filterNumbers('nas')).toEqual([114, 110]);
  });

  it.each([
    ['baq', 2],
    ['الكه', 18],
    ['کهف', 18],
    ['cave', 18],
    ['journey', 17],
    ['yaseen', 36],
  ])('narrows %j to surah %i', (query, expected) => {
    expect(filterNumbers(query)).toEqual([expected]);
  });

  it.each(['nameAr', 'nameEn', 'meaningEn'])(
    'keeps a surah listed while its %s is typed',
    (field) => {
      const lostPrefixes = SURAHS.flatMap((surah) =>
        [...surah[field]]
          .map((_, index) => surah[field].slice(0, index + 1))
          .filter((prefix) => !filterSurahs(prefix).includes(surah)),
      );
      expect(lostPrefixes).toEqual([]);
    },
  );

  it('lists nothing for an unknown name', () => {
    expect(filterSurahs('xyzzy')).toEqual([]);
  });
});

it('never throws, whatever the text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.nat(700).map(String),
    fc.constantFrom(':', '-', ' juz ', ' page ', 'kahf', 'سورة '),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      for (const read of [resolveReference, findGoToTargets, filterSurahs]) {
        expect(() => read(fragments.join(''))).not.toThrow();
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
