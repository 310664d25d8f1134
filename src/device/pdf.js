import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

export const pdf = {
  /** expo-print has no base URL on Android, so a template embeds its fonts. */
  readFontBase64: async (fontAsset) => {
    const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
    return new File(localUri).base64();
  },

  /** Prints `html` to a PDF named `fileName`, and opens the share sheet. */
  share: async ({ html, fileName }) => {
    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await Sharing.shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
