import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTimingsServer } from '../../test/timingsServer';

vi.setConfig({ testTimeout: 60_000 });

let outputDirectory;
let tablePath;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'timings-'));
  tablePath = path.join(outputDirectory, 'table.json');
});
afterEach(() => rmSync(outputDirectory, { recursive: true }));

function runCommand(apiUrl, ...flags) {
  const script = path.join(import.meta.dirname, 'main.ts');
  const args = ['--import', 'tsx', script, '--api', apiUrl, '--out', tablePath, ...flags];
  return new Promise((resolve) => {
    execFile(process.execPath, args, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const omitSurah60 = ({ surah, rows }) => (surah === 60 ? [] : rows);

describe('an import', () => {
  it('writes every verse of every surah, and shows its progress', async () => {
    const { apiUrl } = await startTimingsServer();
    const { stdout } = await runCommand(apiUrl);
    const surahTimings = Object.values(JSON.parse(readFileSync(tablePath, 'utf8')));
    expect(surahTimings).toHaveLength(114);
    expect(surahTimings.flatMap(({ starts }) => starts)).toHaveLength(6_236);
    expect(stdout).toContain('Fetched surah 57 of 114');
  });

  it('leaves the previous table unchanged when it fails midway', async () => {
    const { apiUrl } = await startTimingsServer(omitSurah60);
    writeFileSync(tablePath, 'previous');
    expect((await runCommand(apiUrl)).exitCode).toBe(1);
    expect(readFileSync(tablePath, 'utf8')).toBe('previous');
    expect(readdirSync(outputDirectory)).toEqual(['table.json']);
  });

  it('names the request that failed, and the cause', async () => {
    const { apiUrl } = await startTimingsServer(
      ({ response }) => void response.writeHead(404).end(),
    );
    const { stderr } = await runCommand(apiUrl);
    expect(stderr).toContain(`GET ${apiUrl}/ayat_timing?surah=1&read=112 failed: HTTP 404`);
  });

  it('rejects an address with no scheme', async () => {
    const { apiUrl } = await startTimingsServer();
    const { stderr } = await runCommand(apiUrl.replace('http://', ''));
    expect(stderr).toContain('--api must be an http:// or https:// URL');
  });
});

describe('--if-missing', () => {
  it('makes no request when the table exists', async () => {
    const { apiUrl, requestUrls } = await startTimingsServer();
    writeFileSync(tablePath, '{}');
    expect((await runCommand(apiUrl, '--if-missing')).exitCode).toBe(0);
    expect(requestUrls).toEqual([]);
  });

  it('says why the import failed, and exits with status 0', async () => {
    const { apiUrl } = await startTimingsServer(omitSurah60);
    const { exitCode, stderr } = await runCommand(apiUrl, '--if-missing');
    expect(exitCode).toBe(0);
    expect(stderr).toContain('surah 60 has 0 verse timings, expected 13');
  });
});

describe('--check', () => {
  it('fails, with no request, when the table is missing', async () => {
    const { apiUrl, requestUrls } = await startTimingsServer();
    const { exitCode, stderr } = await runCommand(apiUrl, '--check');
    expect(exitCode).toBe(1);
    expect(stderr).toContain('Run `npm run timings`');
    expect(requestUrls).toEqual([]);
  });

  it('fails when the table lacks a surah', async () => {
    const { apiUrl } = await startTimingsServer();
    writeFileSync(tablePath, '{"1":{"starts":[1,2,3,4,5,6,7],"end":8}}');
    const { exitCode, stderr } = await runCommand(apiUrl, '--check');
    expect(exitCode).toBe(1);
    expect(stderr).toContain('surah 2 has 0 verse timings, expected 286');
  });

  it('passes after an import', async () => {
    const { apiUrl } = await startTimingsServer();
    await runCommand(apiUrl, '--if-missing');
    expect((await runCommand(apiUrl, '--check')).exitCode).toBe(0);
  });
});
