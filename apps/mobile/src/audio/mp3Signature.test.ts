import { expect, it } from 'vitest';
import { hasMp3Signature } from './mp3Signature';

it.each([
  ['an ID3 tag', [0x49, 0x44, 0x33]],
  ['an MPEG-1 frame', [0xff, 0xfb, 0x90]],
  ['an MPEG-2.5 frame', [0xff, 0xe3, 0x18]],
])('accepts %s', (_, bytes) => {
  expect(hasMp3Signature(Uint8Array.from(bytes))).toBe(true);
});

it.each(['<!doctype html>', '\uFEFF<html>', '\n<html>', '{"error":1}', ''])(
  'rejects %j',
  (text) => {
    expect(hasMp3Signature(Buffer.from(text))).toBe(false);
  },
);
