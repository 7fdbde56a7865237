import { loadArabicTexts } from '@mathani/content';
import { expect, it } from 'vitest';
import { splitIntoRuns } from './textRuns';

it('joins adjacent tokens of one style, with the space between them', () => {
  const getStyle = (tokenIndex) => ([1, 2].includes(tokenIndex) ? 'match' : undefined);
  expect(splitIntoRuns('a b c d', 'en', getStyle)).toEqual([
    { text: 'a ', style: undefined },
    { text: 'b c', style: 'match' },
    { text: ' d', style: undefined },
  ]);
});

it('ties a pause mark to the word before it', () => {
  const [run] = splitIntoRuns('رَيْبَ ۛ فِيهِ', 'ar', () => undefined);
  expect(run.text).toBe('رَيْبَ\u00A0ۛ فِيهِ');
});

it('changes nothing else in any verse', () => {
  const renderText = (text) =>
    splitIntoRuns(text, 'ar', (tokenIndex) => tokenIndex % 3 || undefined)
      .map((run) => run.text)
      .join('')
      .replaceAll('\u00A0', ' ');
  expect(loadArabicTexts().map(renderText)).toEqual(loadArabicTexts());
});
