import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodePassages, encodePassages } from './passageCodec';

const passageArbitrary = fc.record({
  verseIndex: fc.nat(6235),
  isWeak: fc.boolean(),
  wordIndexes: fc
    .nat(127)
    .chain((min) =>
      fc.uniqueArray(fc.integer({ min, max: Math.min(127, min + 52) }), { minLength: 1 }),
    )
    .map((wordIndexes) => wordIndexes.toSorted((a, b) => a - b)),
});

it('decodes what it encodes', () => {
  fc.assert(
    fc.property(fc.array(passageArbitrary), (passages) => {
      expect(decodePassages(encodePassages(passages))).toEqual(passages);
    }),
    { seed: 1 },
  );
});

it('rejects a run that is too long for the bit mask', () => {
  const passage = { verseIndex: 7, wordIndexes: [0, 53], isWeak: false };
  expect(() => encodePassages([passage])).toThrow('span more than 53 words');
});
