import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const MARGIN_POINTS = 36;

const PRINT_OPTIONS = {
  // A4, in points.
  width: 595,
  height: 842,
  // iOS only. Android takes its margins from the document's `@page` rule.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Android only. The default follows the phone's font size.
  textZoom: 100,
};

const getPdfDirectory = () => new Directory(Paths.cache, 'pdfs');

export const pdf = {
  /** expo-print has no base URL on Android, so a template embeds its fonts. */
  readFontBase64: async (fontAsset) => {
    const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
    return new File(localUri).base64();
  },

  /** Prints `html` to a PDF named `fileName`, and opens the share sheet. */
  share: async ({ html, fileName }) => {
    const { uri } = await Print.printToFileAsync({ html, ...PRINT_OPTIONS });
    getPdfDirectory().create({ idempotent: true });
    const namedFile = new File(getPdfDirectory(), fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    try {
      await Sharing.shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    } catch (error) {
      // Android refuses a second share sheet while the first is open, which is no failure to the user.
      if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
    }
  },

  /** The receiving app reads a file after the share sheet closes, so files stay until sign-out. */
  deleteSharedFiles: async () => {
    const directory = getPdfDirectory();
    if (directory.exists) directory.delete();
  },
};
