import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { phoneFileTransfer } from './phoneFileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function stubPickedFile(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

it('shares a file that holds the latest export', async () => {
  await phoneFileTransfer.exportJsonFile('export.json', '["first export"]');
  await phoneFileTransfer.exportJsonFile('export.json', '[]');
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('[]');
});

it('returns the bytes of the picked file', async () => {
  stubPickedFile('abc');
  const { bytes } = await phoneFileTransfer.pickFile(3);
  expect([...bytes]).toEqual([97, 98, 99]);
});

it('refuses a file larger than maxByteCount', async () => {
  stubPickedFile('abcd');
  expect(await phoneFileTransfer.pickFile(3)).toEqual({ status: 'tooLarge' });
});

it.each(['abc', 'abcd'])("deletes the picker's cached copy of %j", async (text) => {
  const file = stubPickedFile(text);
  await phoneFileTransfer.pickFile(3);
  expect(file.exists).toBe(false);
});

it('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFileTransfer.pickFile(3)).toEqual({ status: 'cancelled' });
});
