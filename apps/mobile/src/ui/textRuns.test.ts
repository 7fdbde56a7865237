import { getVerseLocation, getVerseText, VERSE_COUNT } from '@mathani/content';
import { expect, it } from 'vitest';
import { splitIntoRuns } from './textRuns';

it('joins adjacent highlighted tokens, with the space between them', () => {
  expect(splitIntoRuns('a b c d', { language: 'en', highlights: [1, 2] })).toEqual([
    { text: 'a ', isHighlighted: false },
    { text: 'b c', isHighlighted: true },
    { text: ' d', isHighlighted: false },
  ]);
});

it('ties a pause mark to the word before it', () => {
  const [run] = splitIntoRuns('رَيْبَ ۛ فِيهِ', { language: 'ar' });
  expect(run.text).toBe('رَيْبَ\u00A0ۛ فِيهِ');
});

it('replaces the tokens after the limit with an ellipsis', () => {
  const [run] = splitIntoRuns('a b c d', { language: 'en', maxTokenCount: 2 });
  expect(run.text).toBe('a b\u00A0…');
});

it('changes nothing else in any verse', () => {
  const renderText = (text) =>
    splitIntoRuns(text, { language: 'ar', highlights: [0, 2, 3, 7] })
      .map((run) => run.text)
      .join('')
      .replaceAll('\u00A0', ' ');
  const texts = Array.from({ length: VERSE_COUNT }, (_, index) =>
    getVerseText(getVerseLocation(index), 'ar'),
  );
  expect(texts.map(renderText)).toEqual(texts);
});
