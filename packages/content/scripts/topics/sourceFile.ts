import { isUtf8 } from 'node:buffer';
import { parse } from 'yaml';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

/** Notepad's "Unicode" is UTF-16 LE with a byte-order mark. Its "ANSI" names no one code page. */
function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (!isUtf8(bytes)) throw new Error('unknown text encoding: save the file as UTF-8');
  return new TextDecoder().decode(bytes);
}

/** The failsafe schema keeps every value a string, so a title such as "Null" is read as typed. */
export function parseSourceFile({ bytes }: SourceFile): unknown {
  return parse(decodeText(bytes), { schema: 'failsafe' });
}

export function parseHeadingId({ name }: SourceFile): string {
  const headingId = /^\d\d-([a-z-]+)\.yaml$/.exec(name)?.[1];
  if (!headingId) throw new Error('file name must have the form 04-worship.yaml');
  return headingId;
}
