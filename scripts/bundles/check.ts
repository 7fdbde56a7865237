// Fails the build if a production export holds anything from dev/.
import path from 'node:path';
import { APP_DIRECTORY, findDevContent } from './devContent';

for (const exportName of ['dist/native', 'dist/web']) {
  const names = findDevContent(path.join(APP_DIRECTORY, exportName));
  if (names.length > 0) throw new Error(`${exportName} holds ${names.join(', ')} from dev/`);
  console.log(`${exportName} holds nothing from dev/`);
}
