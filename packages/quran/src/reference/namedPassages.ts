import { parseVerseId } from '../verseId';
import { createNameKeys, hasCommonKey } from './nameKeys';
import { listNameWords } from './syntax';
import type { Reference } from './types';

interface NamedPassage {
  nameAr: string;
  nameEn: string;
  start: string;
  end?: string;
  aliases: readonly string[];
  /** True when the name is not an ordinary word without "verse", as Kursi and unlike Light. */
  isDistinctive?: true;
}

/** Model-compiled. */
const NAMED_PASSAGES: readonly NamedPassage[] = [
  {
    nameAr: 'البسملة',
    nameEn: 'The Basmala',
    start: '1:1',
    aliases: ['Bismillah'],
    isDistinctive: true,
  },
  { nameAr: 'آية البر', nameEn: 'Ayat al-Birr', start: '2:177', aliases: ['Righteousness'] },
  { nameAr: 'آية الصيام', nameEn: 'The Verse of Fasting', start: '2:183', aliases: ['As-Siyam'] },
  {
    nameAr: 'آية الكرسي',
    nameEn: 'Ayat al-Kursi',
    start: '2:255',
    aliases: ['Throne', 'Ayatulkursi', 'Ayatalkursi'],
    isDistinctive: true,
  },
  {
    nameAr: 'آية الدين',
    nameEn: 'The Verse of Debt',
    start: '2:282',
    aliases: ['المداينة', 'Ad-Dayn', 'Al-Mudayana', 'Loan'],
  },
  {
    nameAr: 'خواتيم سورة البقرة',
    nameEn: 'The last two verses of Al-Baqara',
    start: '2:285',
    end: '2:286',
    aliases: ['آمن الرسول', 'أواخر البقرة', 'Amana ar-Rasul', 'Amana Rasul', 'Last two of Baqara'],
    isDistinctive: true,
  },
  {
    nameAr: 'آية المباهلة',
    nameEn: 'Ayat al-Mubahala',
    start: '3:61',
    aliases: [],
    isDistinctive: true,
  },
  {
    nameAr: 'آيات المواريث',
    nameEn: 'The Verses of Inheritance',
    start: '4:11',
    end: '4:12',
    aliases: ['الميراث', 'Al-Mawarith'],
  },
  { nameAr: 'آية الكلالة', nameEn: 'Ayat al-Kalala', start: '4:176', aliases: [] },
  { nameAr: 'آية الوضوء', nameEn: 'The Verse of Ablution', start: '5:6', aliases: ['Al-Wudu'] },
  { nameAr: 'آية النور', nameEn: 'The Verse of Light', start: '24:35', aliases: ['An-Nur'] },
  {
    nameAr: 'آية التطهير',
    nameEn: 'The Verse of Purification',
    start: '33:33',
    aliases: ['At-Tathir'],
  },
  { nameAr: 'آية الحجاب', nameEn: 'Ayat al-Hijab', start: '33:53', aliases: [] },
];

function listLooseKeys({ nameAr, nameEn, aliases }: NamedPassage): string[] {
  return [nameAr, nameEn, ...aliases].flatMap((name) => createNameKeys(listNameWords(name)).loose);
}

export type PassageFinder = (nameWords: string[], hasVerseLabel: boolean) => Reference | undefined;

export function createPassageFinder(): PassageFinder {
  const entries = NAMED_PASSAGES.map((passage) => ({ ...passage, keys: listLooseKeys(passage) }));
  return (nameWords, hasVerseLabel) => {
    const { loose } = createNameKeys(nameWords);
    const entry = entries.find(
      ({ keys, isDistinctive }) => (hasVerseLabel || isDistinctive) && hasCommonKey(keys, loose),
    );
    if (!entry) return undefined;
    const { nameAr, nameEn, start, end = start } = entry;
    return { kind: 'named', nameAr, nameEn, start: parseVerseId(start), end: parseVerseId(end) };
  };
}
