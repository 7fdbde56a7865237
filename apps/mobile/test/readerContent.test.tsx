import { listLoadedContent } from './loadedContent';
import { renderApp } from './renderApp';

it('loads only the text of the open surah', async () => {
  await renderApp('/surah/9');
  const textFiles = listLoadedContent().filter((relativePath) => relativePath.startsWith('texts'));
  expect(textFiles).toEqual(['texts/9.json', 'texts/index.js']);
});
