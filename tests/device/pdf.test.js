import { Asset } from 'expo-asset';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { pdf } from '../../src/device/pdf';
import { files, resetFileSystem } from '../support/fakeFileSystem';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => require('../support/fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PRINTED_URI = 'file:///cache/printed.pdf';

const share = (fields) => pdf.share({ html: 'first', fileName: 'INV-1.pdf', ...fields });

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    files.set(PRINTED_URI, html);
    return { uri: PRINTED_URI };
  });
});

test('the page is A4 with margins, whatever the font size of the phone', async () => {
  await share();

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: 'first',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('the share sheet gets a PDF under its own name', async () => {
  await share();

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/pdfs/INV-1.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('sharing a name again replaces the file', async () => {
  await share();
  await share({ html: 'second' });

  expect([...files]).toEqual([['file:///cache/pdfs/INV-1.pdf', 'second']]);
});

test('a share while the sheet is already open is not an error', async () => {
  Sharing.shareAsync.mockRejectedValue({ code: 'ERR_SHARING_IN_PROGRESS' });

  await expect(share()).resolves.toBeUndefined();
});

test('any other failure to share is reported', async () => {
  Sharing.shareAsync.mockRejectedValue({ code: 'ERR_SHARING_FAILED' });

  await expect(share()).rejects.toEqual({ code: 'ERR_SHARING_FAILED' });
});

test('a font is read from its local copy, since an Android resource has no file path', async () => {
  const localUri = 'file:///cache/font.ttf';
  files.set(localUri, 'font');
  Asset.fromModule.mockReturnValue({ uri: 'raw_font', downloadAsync: async () => ({ localUri }) });

  expect(await pdf.readFontBase64(1)).toBe('Zm9udA==');
});

test('the shared files can be deleted', async () => {
  await share();

  await pdf.deleteSharedFiles();

  expect([...files]).toEqual([]);
});
