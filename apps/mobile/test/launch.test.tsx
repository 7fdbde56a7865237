import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listLoadedContent } from './loadedContent';
import { renderApp } from './renderApp';

it('loads no verse text, index or pair table at launch', async () => {
  await renderApp();
  expect(listLoadedContent()).toEqual(['divisions.json', 'surahs.json']);
});

it('loads no verse text, index or pair table when the routes are preloaded', () => {
  const routeDirectory = path.resolve(__dirname, '../app');
  for (const relativePath of readdirSync(routeDirectory, { recursive: true })) {
    if (relativePath.endsWith('.tsx')) jest.requireActual(path.join(routeDirectory, relativePath));
  }
  expect(listLoadedContent()).toEqual(['divisions.json', 'surahs.json']);
});
