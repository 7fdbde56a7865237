import { expect, test } from '@playwright/test';
import path from 'node:path';
import { APP_DIRECTORY, DEV_MARKERS, findDevContent } from '../scripts/bundles/devContent';

test('the production export holds nothing from dev/', () => {
  expect(findDevContent(path.join(APP_DIRECTORY, 'dist/web'))).toEqual([]);
});

test('the same search finds every stand-in in the dev export', () => {
  expect(findDevContent(path.join(APP_DIRECTORY, 'dev/dist/web'))).toEqual(
    Object.keys(DEV_MARKERS),
  );
});
