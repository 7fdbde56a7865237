import { listLoadedContent } from './loadedContent';
import { renderApp } from './renderApp';

it('loads no verse text, index or pair table at launch', async () => {
  await renderApp();
  expect(listLoadedContent()).toEqual(['divisions.json', 'surahs.json']);
});
