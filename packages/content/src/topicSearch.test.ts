import { describe, expect, it } from 'vitest';
import { listTopicHeadings, listTopics } from './topics';
import { filterTopicHeadings, findNamedTopics } from './topicSearch';

const filterTopics = (query) => filterTopicHeadings(query).flatMap(({ topics }) => topics);

describe('filterTopicHeadings', () => {
  it('keeps everything for a blank query', () => {
    expect(filterTopicHeadings(' ')).toEqual(listTopicHeadings());
  });

  it.each([
    ['pati', 'الصبر'],
    ['صبر', 'الصبر'],
    ['ٱلصَّلَوٰةَ', 'الصلاة'],
    ['namaz', 'الصلاة'],
    ['zakat', 'الزكاة'],
    ['زکاۃ', 'الزكاة'],
  ])('finds by %s the topic %s', (query, titleAr) => {
    expect(filterTopics(query).map((topic) => topic.titleAr)).toContain(titleAr);
  });

  it.each(['titleAr', 'titleEn'])('finds every topic by its %s', (field) => {
    expect(listTopics().filter((topic) => !filterTopics(topic[field]).includes(topic))).toEqual([]);
  });

  it('keeps every topic of a matching heading', () => {
    const [heading] = listTopicHeadings();
    expect(filterTopicHeadings(heading.titleAr)).toContain(heading);
  });

  it('drops headings with no match', () => {
    expect(filterTopicHeadings('xyzzy')).toEqual([]);
  });
});

describe('findNamedTopics', () => {
  it.each([
    ['musa', 'موسى'],
    ['Moses', 'موسى'],
    ['moosa', 'موسى'],
    ['مُوسَىٰ', 'موسى'],
    ['fasting', 'الصيام'],
    ['صيام', 'الصيام'],
    ['ramadan', 'الصيام'],
    ['ramadhan', 'الصيام'],
    ['رمضان', 'الصيام'],
    ['prayer', 'الصلاة'],
    ['salah', 'الصلاة'],
    ['الصلوة', 'الصلاة'],
    ['forgiveness', 'مغفرة'],
    ['رحمة', 'رحمة'],
    ['mercy of allah', 'رحمة'],
    ['badr', 'غزوة'],
    ['محمد', 'محمد'],
    ['knowledge', 'علم'],
    ['the sun', 'الشمس'],
  ])('offers for %s first a topic that starts with %s', (query, expected) => {
    expect(findNamedTopics(query)[0].titleAr.split(' ')[0]).toBe(expected);
  });

  it('leaves out titles that only list the name', () => {
    expect(findNamedTopics('mercy').map(({ titleEn }) => titleEn)).toEqual(['The mercy of Allah']);
  });

  it.each(['', 'the', 'and', 'of', 'al', 'mer', 'في', 'عليه', 'allah', 'الله', 'constructor'])(
    'offers nothing for %j',
    (query) => {
      expect(findNamedTopics(query)).toEqual([]);
    },
  );
});
