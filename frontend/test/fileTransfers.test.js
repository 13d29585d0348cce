import { CanceledError } from 'axios';
import { client } from '../src/services/api/client';
import { downloadFolder } from '../src/services/files/disk';
import { CACHE_BYTES, fileCache } from '../src/services/files/fileCache';
import { safeFileName } from '../src/services/files/sharing';
import { isInterrupted, transfer } from '../src/services/files/transfer';

const PDF = 'application/pdf';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the cache', () => {
  test('drops the least recently used file to stay under its cap', async () => {
    const third = new Uint8Array(Math.floor(CACHE_BYTES / 3));
    for (const key of ['a', 'b', 'c']) await fileCache.write(key, third, PDF);
    await fileCache.read('a');
    await fileCache.write('d', third, PDF);
    expect(
      downloadFolder
        .list()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['a.pdf', 'c.pdf', 'd.pdf']);
  });

  test('keeps no reply that isn’t one of our files', async () => {
    await expect(fileCache.write('a', new Uint8Array(9), 'text/html')).rejects.toThrow('text/html');
    expect(downloadFolder.list()).toEqual([]);
  });
});

test('a transfer lasts as long as bytes move, and ends when they stop', async () => {
  jest.useFakeTimers();
  const request = jest
    .spyOn(client, 'request')
    .mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new CanceledError())),
        ),
    );
  const seen = [];
  const failure = transfer({ data: 'file' }, (fraction) => seen.push(fraction)).catch(
    (error) => error,
  );
  const [{ timeout, signal, onUploadProgress }] = request.mock.lastCall;
  expect(timeout).toBe(0);

  for (const progress of [0.2, 0.4, 0.6]) {
    jest.advanceTimersByTime(19_000);
    onUploadProgress({ progress });
  }
  expect([seen, signal.aborted]).toEqual([[0.2, 0.4, 0.6], false]);
  jest.advanceTimersByTime(20_000);
  expect(isInterrupted(await failure)).toBe(true);
});

test.each([
  ['سند قبض RV-000012', 'سند قبض RV-000012.pdf'],
  ['../../a\\b?.PDF', 'a b.pdf'],
  ['😀'.repeat(100), `${'😀'.repeat(60)}.pdf`],
  ['...', 'ملف.pdf'],
])('%s is shared as %s', (name, expected) => {
  expect(safeFileName(name, PDF)).toBe(expected);
});
