import { getSharedPassages, getSimilarVerses } from '@mathani/content/similar';
import { formatVerseId, parseVerseId, type VerseId } from '@mathani/quran';

interface SimilarAnswer {
  pairs: { verseId: VerseId; score: number }[];
  passages: VerseId[];
}

export function answerRequest(request: { similar: VerseId }): SimilarAnswer {
  const source = parseVerseId(request.similar);
  return {
    pairs: getSimilarVerses(source, 'wholeQuran').map(({ location, score }) => ({
      verseId: formatVerseId(location),
      score,
    })),
    passages: getSharedPassages(source, 'wholeQuran').map(({ location }) =>
      formatVerseId(location),
    ),
  };
}
