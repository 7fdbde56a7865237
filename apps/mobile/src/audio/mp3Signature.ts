export const MP3_SIGNATURE_LENGTH = 3;

/** True when `bytes` starts with an ID3v2 tag or with the 11 sync bits of an MPEG audio frame. */
export function hasMp3Signature(bytes: Uint8Array): boolean {
  const [first = 0, second = 0, third = 0] = bytes;
  const hasId3Tag = String.fromCharCode(first, second, third) === 'ID3';
  return hasId3Tag || (first === 0xff && (second & 0xe0) === 0xe0);
}
