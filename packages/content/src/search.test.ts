import { formatCitation } from '@mathani/quran';
import { describe, expect, it } from 'vitest';
import searchCases from '../test/searchCases.json';
import { findVerseIds, listHighlightedTokens, runQuery } from '../test/searchSupport';
import { getSurah } from './surahs';
import { getVerse } from './verses';

const keepLetters = (token) => token.replace(/[أإآٱ]/g, 'ا').replace(/[^ء-غف-ي]/g, '');
const MODES = ['words', 'phrase'];

describe.each(searchCases)('$kind: $search', (expected) => {
  const { search: query, scope = 'ar', mode = 'words', wholeWords } = expected;
  const options = { scope, mode, wholeWords };
  const assertions = {
    error: (message) => {
      const [, subject, max] = /^(\w+) must be 1–(\d+)$/.exec(message);
      expect(runQuery(query, options).error).toEqual({
        code: `${subject.toLowerCase()}OutOfRange`,
        max: Number(max),
      });
    },
    total: (total) => expect(runQuery(query, options).total).toBe(total),
    rows: (rowCount) => expect(findVerseIds(query, options)).toHaveLength(rowCount),
    includes: (ids) => expect(findVerseIds(query, options)).toEqual(expect.arrayContaining(ids)),
    excludes: (ids) =>
      expect(findVerseIds(query, options).filter((id) => ids.includes(id))).toEqual([]),
    sameAs: (otherQuery) =>
      expect(findVerseIds(query, options)).toEqual(findVerseIds(otherQuery, options)),
    marks: (words) =>
      expect(
        listHighlightedTokens(runQuery(query, options), expected.marksOf, 'ar').map(keepLetters),
      ).toEqual(words),
  };
  it.each(Object.keys(assertions).filter((key) => key in expected))('%s', (key) => {
    assertions[key](expected[key]);
  });
});

describe.each(MODES)('in %s mode', (mode) => {
  it.each([
    ['mushaf spelling', 'ٱلصَّلَوٰةَ', 'الصلاة'],
    ['a dagger alef', 'كِتَـٰبٌ', 'كتاب'],
    ['a small ya', 'إِبْرَٰهِـۧمَ', 'إبراهيم'],
    ['a joined vocative', 'يَـٰقَوْمِ ٱعْبُدُوا۟', 'ياقوم اعبدوا'],
    ['King Fahd Complex encoding', 'هُدٗى لِّلۡمُتَّقِينَ\u00a0\uFC01', 'هدى للمتقين'],
    ['IndoPak letters', 'اُولٰٓٮِٕكَ عَلٰى هُدًى', 'أولئك على هدى'],
    ['IndoPak spaces inside a word', 'ذٰ لِكَ الۡڪِتٰبُ لَا رَيۡبَ\uE01A', 'ذلك الكتاب لا ريب'],
    ['IndoPak opening letters', 'حٰمٓ', 'حم'],
    ['decomposed hamzas', 'أولئك هم المؤمنون'.normalize('NFD'), 'أولئك هم المؤمنون'],
    ['presentation forms', 'ﻻ ﺇﻟﻪ ﺇﻻ ﻫﻮ', 'لا إله إلا هو'],
    ['the basmala ligature', '﷽', 'بسم الله الرحمن الرحيم'],
    ['the Urdu use of the ligature ﷲ', 'اﷲ الصمد', 'الله الصمد'],
    ['a hamza and waw as one letter', 'رؤف', 'رءوف'],
    ['an honorific', 'محمد ﷺ', 'محمد'],
    ['invisible characters', '\u2067الر\u200dحي\u00adم\u2069\ufeff', 'الرحيم'],
    ['a Persian keyboard', 'ایاک نعبد و ایاک نستعین', 'إياك نعبد وإياك نستعين'],
    ['an Urdu ta marbuta', 'رحمۃ', 'رحمة'],
    ['a hamza on ya', 'يسئلونك', 'يسألونك'],
    ['a hamza on alef', 'يقرأون', 'يقرءون'],
    ['a hamza after alef maqsura', 'لكل امرىء', 'لكل امرئ'],
    ['a ya and hamza as one letter', 'كل شئ قدير', 'كل شيء قدير'],
    ['an omitted alef', 'خلق السموات', 'خلق السماوات'],
    ['an added alef', 'الرحمان', 'الرحمن'],
    ['the modern spelling of a hundred', 'مئة', 'مائة'],
    ['a missing space', 'الحمدلله فاطر', 'الحمد لله فاطر'],
    ['full-width Latin letters', 'ｍｅｒｃｙ', 'mercy'],
    ['transliteration marks', 'Shuʿayb', 'shuayb'],
    ['a joined hyphenated word', 'the everliving the sustainer', 'the Ever-Living, the Sustainer'],
  ])('reads %s as the clean query', (_, query, cleanQuery) => {
    const expected = findVerseIds(cleanQuery, { mode });
    expect(expected).not.toEqual([]);
    expect(findVerseIds(query, { mode })).toEqual(expected);
  });

  it.each([
    '﴿قُلْ أَعُوذُ بِرَبِّ النَّاسِ﴾ [الناس: 1]',
    '{قل أعوذ برب الناس} سورة الناس، الآية ١',
    'قُلۡ أَعُوذُ بِرَبِّ ٱلنَّاسِ ١',
    'قل أعوذ برب الناس ۝١',
    'قل أعوذ برب الناس (114:1)',
    '114|1|قل أعوذ برب الناس',
    'بِسْمِ ٱللَّهِ ٱلرَّحْمَـٰنِ ٱلرَّحِيمِ قُلْ أَعُوذُ بِرَبِّ ٱلنَّاسِ',
    '“I seek refuge in the Lord of mankind” — Quran 114:1',
    'I seek refuge in the Lord of mankind, Surah An-Nas 114:1',
    'An-Nas (114:1)\n\nSay, "I seek refuge in the Lord of mankind,\n— Saheeh International\n\nhttps://quran.com/114/1',
  ])('ignores what surrounds the verse in %j', (query) => {
    expect(findVerseIds(query, { mode })).toEqual(['114:1']);
  });

  it.each([
    ['ar', 'ar'],
    ['ar', 'both'],
    ['en', 'en'],
    ['en', 'both'],
    ['both', 'ar'],
    ['both', 'en'],
    ['both', 'both'],
  ])('finds a verse copied in display mode %s under scope %s', (displayMode, scope) => {
    const { nameAr, nameEn } = getSurah(2);
    for (const surahName of [nameAr, nameEn]) {
      const query = formatCitation(getVerse({ surah: 2, verse: 282 }), surahName, displayMode);
      expect(findVerseIds(query, { mode, scope })).toEqual(['2:282']);
    }
  });

  it('finds each of several numbered verses', () => {
    expect(findVerseIds('إِنَّا أَعْطَيْنَاكَ الْكَوْثَرَ (1) فَصَلِّ لِرَبِّكَ وَانْحَرْ (2)', { mode })).toEqual([
      '108:1',
      '108:2',
    ]);
  });

  it('finds each verse of a Copy all text', () => {
    const citations = [2, 3].map((surah) =>
      formatCitation(getVerse({ surah, verse: 8 }), getSurah(surah).nameEn, 'both'),
    );
    expect(findVerseIds(citations.join('\n\n'), { mode })).toEqual(['2:8', '3:8']);
  });
});

describe('a word that the translation breaks with a space', () => {
  it.each([
    ["Allah's", "Allah 's"],
    ['whitehaired', 'white- haired'],
    ['alharam', 'al- Haram'],
    ['Khidhr', 'Khidh r'],
    ['al-Khidhr said', 'Khidh r said'],
  ])('is found as %s', (query, shownText) => {
    const expected = findVerseIds(shownText, { mode: 'phrase', wholeWords: true });
    expect(expected).not.toEqual([]);
    expect(findVerseIds(query, { mode: 'phrase' })).toEqual(expected);
  });
});

describe('false hits', () => {
  it.each([
    ['تاب', 'كتاب', '7:2'],
    ['ماء', 'سماء', '41:12'],
    ['علم', 'أعلم', '26:188'],
    ['له', 'الله', '112:2'],
    ['دين', 'والدين', '2:180'],
    ['يأمر', 'يا مريم', '3:43'],
    ['لعنة', 'the verb لعنت', '7:38'],
    ['نعمة', 'أنعمت', '1:7'],
    ['بأس', 'بئس', '14:29'],
  ])('%s does not find %s in %s', (query, _, verseId) => {
    expect(findVerseIds(query)).not.toContain(verseId);
  });

  it.each(['منال', 'therapist', 'mercy милость', 'پیامبر'])('%s finds nothing', (query) => {
    expect(runQuery(query).total).toBe(0);
  });

  it.each([
    ['skip a joined يا', 'قال موسى إني اصطفيتك'],
    ['cross into the next verse', 'الله أحد الله الصمد'],
    ['shorten a word before its last', 'all prai is due'],
  ])('a phrase does not %s', (_, query) => {
    expect(runQuery(query, { mode: 'phrase' }).total).toBe(0);
  });
});

describe('highlights', () => {
  it('skip a pause mark inside a phrase', () => {
    const matches = runQuery('ريب فيه هدى', { mode: 'phrase' });
    expect(listHighlightedTokens(matches, '2:2', 'ar').map(keepLetters)).toEqual([
      'ريب',
      'فيه',
      'هدى',
    ]);
  });

  it('cover only the occurrences that form the phrase', () => {
    const matches = runQuery('living the sustainer', { mode: 'phrase' });
    expect(listHighlightedTokens(matches, '2:255', 'en')).toEqual([
      'Ever-Living,',
      'the',
      'Sustainer',
    ]);
  });

  it('mark one shown word for three everyday words', () => {
    const matches = runQuery('يا ابن أم لا', { mode: 'phrase' });
    expect(listHighlightedTokens(matches, '20:94', 'ar').map(keepLetters)).toEqual(['يبنؤم', 'لا']);
  });

  it('are empty in the language that did not match', () => {
    expect(runQuery('name').getHighlights(0)).toEqual({ ar: [], en: [2] });
  });
});

describe('limits', () => {
  it.each(['', ' a ', 'قٓ', '\u200fق'])('refuses %j as too short', (query) => {
    expect(runQuery(query)).toEqual({ error: { code: 'queryTooShort', minLength: 2 } });
  });

  it.each([...MODES, 'ref'])('refuses more than 4,000 characters in %s mode', (mode) => {
    expect(runQuery('a'.repeat(4001), { mode })).toEqual({
      error: { code: 'queryTooLong', maxLength: 4000 },
    });
  });

  it('counts surahs past the row limit', () => {
    const { isCapped, surahCounts } = runQuery('allah');
    expect(isCapped).toBe(true);
    expect(surahCounts.reduce((total, { count }) => total + count, 0)).toBe(2021);
    expect(surahCounts.at(-1)).toEqual({ surah: 112, count: 2 });
  });
});

describe('narrowing', () => {
  it.each([
    [{ surah: 82 }, ['82:4']],
    [{ revelation: 'medinan' }, ['22:7', '60:13']],
    [{ revelation: 'meccan' }, ['35:22', '82:4', '100:9']],
  ])('by %j', (filters, expected) => {
    expect(findVerseIds('قبور', { filters })).toEqual(expected);
  });
});
