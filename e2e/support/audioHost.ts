import type { BrowserContext } from '@playwright/test';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

/** 'cut' and 'stall' send the first half of the file, then close or hold the connection. */
export type HostBehavior = 'serve' | 404 | 500 | 'html' | 'cut' | 'stall' | 'hang' | 'refuse';

const CLIP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/dev/audio/clips');

/** The stand-in clip that `url` names, or the shortest one for a URL of the real recording. */
function readClip(url: string) {
  const name = /ticks-\d+s/.exec(url)?.[0] ?? 'ticks-18s';
  return readFileSync(path.join(CLIP_DIRECTORY, `${name}.mp3`));
}

function sendClip(response: ServerResponse, behavior: HostBehavior) {
  const { url, headers } = response.req;
  const clip = readClip(url);
  const start = Number(/bytes=(\d+)/.exec(headers.range)?.[1] ?? 0);
  response.writeHead(headers.range ? 206 : 200, {
    'Content-Type': 'audio/mpeg',
    'Content-Length': clip.length - start,
    'Accept-Ranges': 'bytes',
    ...(headers.range && { 'Content-Range': `bytes ${start}-${clip.length - 1}/${clip.length}` }),
  });
  if (behavior === 'serve') return void response.end(clip.subarray(start));
  response.write(
    clip.subarray(start, clip.length / 2),
    () => behavior === 'cut' && response.destroy(),
  );
}

/** Starts an audio host on loopback, and redirects every MP3 request of `context` to it. */
export async function startAudioHost(context: BrowserContext) {
  const server = createServer((request, response) => {
    host.ranges.push(request.headers.range);
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Cache-Control', 'no-store');
    const { behavior } = host;
    if (behavior === 'refuse') response.destroy();
    else if (behavior === 'html') response.end('<!doctype html><title>Sign in</title>');
    else if (typeof behavior === 'number') response.writeHead(behavior).end('Error');
    else if (behavior !== 'hang') sendClip(response, behavior);
  });
  const host = {
    behavior: 'serve' as HostBehavior,
    /** Each URL as the app requested it. */
    requestedUrls: [] as string[],
    /** The Range header of each request. */
    ranges: [] as (string | undefined)[],
    dropConnections: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  };

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await context.route(
    (url) => url.origin !== origin && url.pathname.endsWith('.mp3'),
    (route) => {
      const url = route.request().url();
      host.requestedUrls.push(url);
      const headers = {
        Location: origin + new URL(url).pathname,
        'Access-Control-Allow-Origin': '*',
      };
      return route.fulfill({ status: 307, headers });
    },
  );
  return host;
}
