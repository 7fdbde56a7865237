import { describe, expect, it } from 'vitest';
import { listVerseTexts } from '../test/verseTexts';
import { getVerseId, isValidVerseId, VERSE_COUNT } from './surahs';
import { findTopic, listTopicHeadings, listTopics, listVerseTopics } from './topics';

const listVerseIds = (surah, firstVerse, lastVerse) =>
  Array.from(
    { length: lastVerse - firstVerse + 1 },
    (_, offset) => `${surah}:${firstVerse + offset}`,
  );

describe('the loader', () => {
  it('returns topics with exactly the fields of a Topic record', () => {
    const keyLists = new Set(listTopics().map((topic) => Object.keys(topic).join()));
    expect([...keyLists]).toEqual(['id,titleAr,titleEn,verseIds']);
  });

  it('finds a topic by id', () => {
    expect(findTopic('elisha')).toEqual({
      id: 'elisha',
      titleAr: 'اليسع عليه السلام',
      titleEn: 'Elisha (Al-Yasa)',
      verseIds: ['6:86', '38:48'],
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findTopic('constructor')).toBeUndefined();
  });

  it('lists the topics of a verse with the narrowest first', () => {
    expect(listVerseTopics('18:70').map(({ id }) => id)).toEqual(['khidr', 'moses']);
  });
});

describe('the index', () => {
  it('orders headings by file name', () => {
    expect(listTopicHeadings().map(({ id }) => id)).toEqual([
      'belief',
      'god',
      'revelation',
      'hereafter',
      'worship',
      'character',
      'family',
      'society',
      'wealth',
      'prophets',
      'muhammad',
      'stories',
      'nature',
      'parables',
    ]);
  });

  it('has at least 400 topics', () => {
    expect(listTopics().length).toBeGreaterThanOrEqual(400);
  });

  it('refers only to verses that exist', () => {
    const verseIds = listTopics().flatMap((topic) => topic.verseIds);
    expect(verseIds.filter((verseId) => !isValidVerseId(verseId))).toEqual([]);
  });

  it('reaches at least 95% of all verses', () => {
    const verseIds = new Set(listTopics().flatMap((topic) => topic.verseIds));
    expect(verseIds.size / VERSE_COUNT).toBeGreaterThanOrEqual(0.95);
  });

  it.each([
    ['fasting', 2, 183, 187],
    ['moses', 18, 60, 82],
    ['joseph', 12, 4, 101],
    ['mary', 19, 16, 29],
  ])('gives %s the whole passage %i:%i-%i', (topicId, surah, firstVerse, lastVerse) => {
    expect(findTopic(topicId).verseIds).toEqual(
      expect.arrayContaining(listVerseIds(surah, firstVerse, lastVerse)),
    );
  });

  it.each([
    ['fasting', '4:175', '"hold fast"'],
    ['prayer', '33:56', 'صلى as blessing'],
    ['zakah', '19:13', 'زكاة as purity'],
    ['paradise', '18:35', 'جنة as an earthly garden'],
    ['hell', '20:10', 'نار as an earthly fire'],
    ['hour', '7:34', 'ساعة as a moment'],
    ['throne', '27:23', "عرش as a queen's throne"],
    ['madinah', '28:20', 'المدينة as any city'],
    ['magic', '54:34', 'سحر as the time before dawn'],
    ['disbelief', '57:20', 'الكفار as tillers'],
    ['wisdom', '47:20', 'محكمة as precise'],
    ['moses', '2:246', 'his name as a date'],
    ['injustice', '3:140', 'the word only in a closing formula'],
    ['grave', '60:13', 'the word only in a comparison'],
    ['food', '66:1', 'a link only through a report outside the text'],
    ['knowledge-of-allah', '3:119', 'the attribute only in a closing formula'],
    ['animals', '10:24', 'livestock only in an aside'],
    ['name-of-allah', '73:8', 'the name as remembrance'],
    ['freedom-of-belief', '22:69', 'a link only by inference'],
  ])('leaves out of %s the verse %s, which has %s', (topicId, verseId) => {
    expect(findTopic(topicId).verseIds).not.toContain(verseId);
  });

  it.each([
    ['adam', /(?<!children of )Adam/],
    ['idris', /Idrees/],
    ['noah', /Noah/],
    ['hud', /\bHud\b|'Aad/],
    ['salih', /Salih|Thamud/],
    ['abraham', /Abraham/],
    ['lot', /\bLot\b/],
    ['ishmael', /Ishmael/],
    ['isaac', /Isaac/],
    ['jacob', /Jacob/],
    ['joseph', /Joseph/],
    ['job', /\bJob\b/],
    ['shuayb', /Shu'ayb/],
    ['moses', /(?<!after (\[the time of\] )?)Moses/],
    ['aaron', /Aaron/],
    ['david', /David/],
    ['solomon', /Solomon/],
    ['elijah', /Elias/],
    ['elisha', /Elisha/],
    ['dhul-kifl', /Dhul-Kifl/],
    ['jonah', /Jonah/],
    ['zechariah', /Zechariah/],
    ['john', /John/],
    ['jesus', /Jesus|Messiah/],
    ['muhammad', /^Muhammad|Ahmad/],
  ])('gives %s every verse whose translation matches %s', (topicId, namePattern) => {
    const namingVerseIds = listVerseTexts('en').flatMap((text, verseIndex) =>
      namePattern.test(text) ? [getVerseId(verseIndex)] : [],
    );
    const { verseIds } = findTopic(topicId);
    expect(namingVerseIds).not.toEqual([]);
    expect(namingVerseIds.filter((verseId) => !verseIds.includes(verseId))).toEqual([]);
  });
});
