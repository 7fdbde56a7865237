import { readSources } from './sources';
import { writeCounts } from './steps/counts';
import { writeDivisions } from './steps/divisions';
import { writeLetterCounts } from './steps/letters';
import { writeSearchIndexes } from './steps/search';
import { writeSimilarityTables } from './steps/similar';
import { writeTexts } from './steps/text';
import { writeTimings } from './steps/timings';
import { writeTopics } from './steps/topics';

async function buildContent(): Promise<void> {
  const sources = readSources();
  writeTexts(sources);
  writeCounts(sources);
  writeLetterCounts(sources);
  await writeDivisions();
  writeSearchIndexes(sources);
  writeTopics(sources);
  writeTimings(sources);
  writeSimilarityTables(sources);
}

void buildContent();
