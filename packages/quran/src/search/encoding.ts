import { getElement } from '../arrays';

// Printable ASCII takes one byte a character in Hermes bytecode and needs no escape in a web bundle.
const FIRST_DIGIT_CODE = 0x3b;
const FIRST_CONTINUED_DIGIT_CODE = 0x5d;
const DIGIT_BITS = 5;
const DIGIT_RADIX = 1 << DIGIT_BITS;

const BLOCK_BITS = 6;
const BLOCK_SIZE = 1 << BLOCK_BITS;
const ROW_SEPARATOR = ',';

function encodeInteger(value: number): string {
  let digits = String.fromCharCode(FIRST_DIGIT_CODE + (value % DIGIT_RADIX));
  for (let rest = value >> DIGIT_BITS; rest > 0; rest >>= DIGIT_BITS) {
    digits = String.fromCharCode(FIRST_CONTINUED_DIGIT_CODE + (rest % DIGIT_RADIX)) + digits;
  }
  return digits;
}

/** Stores the differences of non-decreasing 31-bit integers in variable-length base 32. */
export function encodeAscending(values: readonly number[]): string {
  return values.map((value, index) => encodeInteger(value - (values[index - 1] ?? 0))).join('');
}

/** Returns `value * scale + offset` for each value, which saves callers a second pass. */
export function decodeAscending(text: string, scale = 1, offset = 0): number[] {
  const results: number[] = [];
  let resultCount = 0;
  let result = offset;
  let highDigits = 0;
  for (let index = 0, { length } = text; index < length; index++) {
    const code = text.charCodeAt(index);
    if (code >= FIRST_CONTINUED_DIGIT_CODE) {
      highDigits = (highDigits + code - FIRST_CONTINUED_DIGIT_CODE) * DIGIT_RADIX;
    } else {
      result += (highDigits + code - FIRST_DIGIT_CODE) * scale;
      results[resultCount++] = result;
      highDigits = 0;
    }
  }
  return results;
}

/** Joins rows into blocks, so that loading creates a few hundred strings instead of thousands. */
export function encodeTable(rows: readonly string[]): string[] {
  return Array.from({ length: Math.ceil(rows.length / BLOCK_SIZE) }, (_, blockIndex) =>
    rows.slice(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE).join(ROW_SEPARATOR),
  );
}

/** Reads the output of `encodeTable`, splitting a block when one of its rows is first needed. */
export class StringTable {
  private readonly rowsByBlock: (string[] | undefined)[];

  constructor(private readonly blocks: readonly string[]) {
    this.rowsByBlock = new Array<undefined>(blocks.length);
  }

  get(rowIndex: number): string {
    return getElement(this.getBlockRows(rowIndex >> BLOCK_BITS), rowIndex % BLOCK_SIZE);
  }

  /** In a sorted table, the index of the first row that is not less than `text`. */
  findLowerBound(text: string): number {
    // The separator sorts before every letter, so a block sorts as its first row does.
    const blockIndex = countLess(this.blocks, text) - 1;
    if (blockIndex < 0) return 0;
    return blockIndex * BLOCK_SIZE + countLess(this.getBlockRows(blockIndex), text);
  }

  findRowsContaining(text: string, acceptsRow: (row: string) => boolean): number[] {
    const rowIndexes: number[] = [];
    this.blocks.forEach((block, blockIndex) => {
      if (!block.includes(text)) return;
      this.getBlockRows(blockIndex).forEach((row, index) => {
        if (acceptsRow(row) && row.includes(text)) rowIndexes.push(blockIndex * BLOCK_SIZE + index);
      });
    });
    return rowIndexes;
  }

  private getBlockRows(blockIndex: number): string[] {
    return (this.rowsByBlock[blockIndex] ??= getElement(this.blocks, blockIndex).split(
      ROW_SEPARATOR,
    ));
  }
}

function countLess(sortedTexts: readonly string[], text: string): number {
  let low = 0;
  let high = sortedTexts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedTexts[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}
