import * as v from 'valibot';

function describeKeyIssue({ expected, received }: v.StrictObjectIssue): string {
  if (expected === 'Object') return 'expected lines of the form "key: value"';
  return expected === 'never' ? `unknown key ${received}` : `${expected} is missing`;
}

function createTitleSchema(key: string, scriptPattern: RegExp): v.GenericSchema<string> {
  const message = `"${key}" must be a title in that language`;
  return v.pipe(
    v.string(message),
    v.transform((title) => title.replace(/\p{Format}/gu, '').replace(/\s+/g, ' ')),
    v.trim(),
    v.regex(scriptPattern, message),
  );
}

const TITLE_ENTRIES = {
  english: createTitleSchema('english', /\p{Script=Latin}/u),
  arabic: createTitleSchema('arabic', /\p{Script=Arabic}/u),
};

const EMPTY_HEADING_MESSAGE = '"topics" must list at least one topic';

/** Topics are validated one at a time with `TOPIC_SCHEMA`, so that an error can name its topic. */
export const HEADING_SCHEMA = v.strictObject(
  {
    ...TITLE_ENTRIES,
    topics: v.pipe(
      v.record(v.string(), v.unknown(), EMPTY_HEADING_MESSAGE),
      v.minEntries(1, EMPTY_HEADING_MESSAGE),
    ),
  },
  describeKeyIssue,
);

export const TOPIC_SCHEMA = v.strictObject(
  { ...TITLE_ENTRIES, verses: v.string('"verses" must be references separated by commas') },
  describeKeyIssue,
);

export const TOPIC_ID_SCHEMA = v.pipe(
  v.string(),
  v.regex(/^[a-z]+(-[a-z]+)*$/, 'id must be lowercase English words joined by hyphens'),
);
