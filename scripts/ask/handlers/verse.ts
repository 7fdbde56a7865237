import { getVerse } from '@mathani/content';
import { parseVerseId, type Verse, type VerseId } from '@mathani/quran';

export function answerRequest(request: { verse: VerseId }): Verse {
  return getVerse(parseVerseId(request.verse));
}
