import type { Surah } from '@mathani/quran';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readSources } from '../sources';
import { fetchTimingTable } from './importer';
import { readTimingTable, TABLE_PATH, writeTimingTable } from './table';

const DEFAULT_API_URL = 'https://www.mp3quran.net/api/v3';

const USAGE = `Usage: npm run timings -- [options]

Imports the reciter's verse timings from their publisher.

  --api URL     the part of the address before /ayat_timing (default: ${DEFAULT_API_URL})
  --out FILE    the table to write (default: the one that the content build bundles)
  --if-missing  import only if FILE is missing, and exit with status 0 even if that fails
  --check       make no request, and fail unless FILE holds a valid table`;

const OPTIONS = {
  api: { type: 'string', default: DEFAULT_API_URL },
  out: { type: 'string', default: TABLE_PATH },
  'if-missing': { type: 'boolean' },
  check: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

function formatErrorChain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A connection that fails on every address of a host is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(formatErrorChain).join(', ');
  return error.cause ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message;
}

async function importTable(apiUrl: string, tablePath: string): Promise<void> {
  if (!/^\s*https?:\/\//i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(`--api must be an http:// or https:// URL, got "${apiUrl}"`);
  }
  const { surahs } = readSources();
  const onProgress = ({ number }: Surah): void => {
    process.stdout.write(
      `Fetched surah ${number} of ${surahs.length}${process.stdout.isTTY ? '\r' : '\n'}`,
    );
  };
  console.log(`Importing verse timings from ${apiUrl}`);
  const table = await fetchTimingTable(surahs, {
    apiUrl,
    timeoutMs: 10_000,
    retryDelayMs: 500,
    onProgress,
  });
  writeTimingTable(tablePath, table);
  console.log(`Wrote the timings of ${surahs.length} surahs to ${tablePath}`);
}

async function importTableIfMissing(apiUrl: string, tablePath: string): Promise<void> {
  if (existsSync(tablePath)) return;
  try {
    await importTable(apiUrl, tablePath);
  } catch (error) {
    console.warn(`Warning: ${formatErrorChain(error)}`);
    console.warn(
      'Recitation will play without following the verse until `npm run timings` succeeds.',
    );
  }
}

function checkTable(tablePath: string): void {
  if (!existsSync(tablePath)) {
    throw new Error(`${tablePath} is missing. Run \`npm run timings\` and commit the file.`);
  }
  readTimingTable(tablePath, readSources().surahs);
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  // npm runs a script in the package's directory, and sets INIT_CWD to the user's.
  const tablePath = path.resolve(process.env.INIT_CWD ?? '.', values.out);
  if (values.help) console.log(USAGE);
  else if (values.check) checkTable(tablePath);
  else if (values['if-missing']) await importTableIfMissing(values.api, tablePath);
  else await importTable(values.api, tablePath);
}

runCommand().catch((error: unknown) => {
  console.error(`Error: ${formatErrorChain(error)}`);
  process.exitCode = 1;
});
