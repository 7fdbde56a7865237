import { readdirSync } from 'node:fs';
import path from 'node:path';
import { renderApp } from './renderApp';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../../packages/content/generated');

it('loads no verse text, index or pair table at launch', async () => {
  await renderApp();
  const loadedFiles = readdirSync(CONTENT_DIRECTORY).filter(
    (fileName) => require.cache[path.join(CONTENT_DIRECTORY, fileName)],
  );
  expect(loadedFiles).toEqual(['divisions.json', 'surahs.json']);
});
