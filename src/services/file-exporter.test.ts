import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { failingOperations, files, resetFileSystem } from '@test/fakes/fake-file-system';
import { deleteOldExports, fileExporter } from './file-exporter';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fake-file-system'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const HTML = '<html><head></head><body></body></html>';
const PRINT_URI = 'file:///cache/Print/random.pdf';
const EXPORT_URI = 'file:///cache/exports/name';

const FORMATS = [
  { mimeType: 'text/csv', share: () => fileExporter.shareCsv('name', 'content') },
  { mimeType: 'application/pdf', share: () => fileExporter.sharePdf('name', HTML, 'a4') },
  { mimeType: 'image/png', share: () => fileExporter.shareImage('name', { current: {} }) },
];

beforeEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    files.set(PRINT_URI, 'content');
    return { uri: PRINT_URI, numberOfPages: 1 };
  });
  jest.mocked(captureRef).mockImplementation(async () => {
    files.set('file:///tmp/random.png', 'content');
    return '/tmp/random.png';
  });
});

describe.each(FORMATS)('an export of $mimeType', ({ mimeType, share }) => {
  test('shares one complete file under its name', async () => {
    await share();

    expect([...files]).toEqual([[EXPORT_URI, 'content']]);
    expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, { mimeType });
  });

  test('replaces an earlier file of the same name', async () => {
    files.set(EXPORT_URI, 'earlier content');

    await share();

    expect([...files]).toEqual([[EXPORT_URI, 'content']]);
  });

  test.each(['createDirectory', 'move'] as const)(
    'leaves no file when %s fails',
    async (operation) => {
      failingOperations.add(operation);

      await expect(share()).rejects.toThrow('Injected');

      expect(files.size).toBe(0);
    },
  );

  test('leaves no file when the share sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Injected share failure'));

    await expect(share()).rejects.toThrow('Injected');

    expect(files.size).toBe(0);
  });
});

test('a CSV write that fails halfway leaves no file', async () => {
  failingOperations.add('write');

  await expect(fileExporter.shareCsv('name', 'content')).rejects.toThrow('Injected');

  expect(files.size).toBe(0);
});

test('a print that fails halfway leaves no file', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    files.set(PRINT_URI, 'c');
    throw new Error('Injected print failure');
  });

  await expect(fileExporter.sharePdf('name', HTML, 'a4')).rejects.toThrow('Injected');

  expect(files.size).toBe(0);
});

test('a capture that fails shares nothing', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Injected capture failure'));

  await expect(fileExporter.shareImage('name', { current: {} })).rejects.toThrow('Injected');

  expect(shareAsync).not.toHaveBeenCalled();
});

test('a capture that returns a file URI, as on Android, is shared', async () => {
  files.set('file:///cache/random.png', 'content');
  jest.mocked(captureRef).mockResolvedValue('file:///cache/random.png');

  await fileExporter.shareImage('name', { current: {} });

  expect([...files.keys()]).toEqual([EXPORT_URI]);
});

test('iOS gets its margins as an option', async () => {
  await fileExporter.sharePdf('name', HTML, 'a4');

  const margins = { top: 42, right: 42, bottom: 42, left: 42 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    margins,
  });
});

test('Android gets its margins as a page rule', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileExporter.sharePdf('name', HTML, 'letter');

  const html = expect.stringContaining('@page { margin: 42pt; }');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html,
    width: 612,
    height: 792,
    textZoom: 100,
  });
});

test('deleteOldExports removes earlier exports and nothing else', async () => {
  files.set('file:///cache/other', 'content');
  await fileExporter.shareCsv('name', 'content');

  await deleteOldExports();

  expect([...files.keys()]).toEqual(['file:///cache/other']);
});
