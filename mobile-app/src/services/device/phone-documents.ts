import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { Documents, PrintedDocument } from '../world';

/** iOS reports a print window that was closed without printing as this error. */
const CLOSED_UNPRINTED = 'ERR_PRINT_INCOMPLETE';

/** In points. iOS ignores the stylesheet's `@page` margin, and its default is 0. */
const IOS_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

const getOutputDirectory = () => new Directory(Paths.document, 'documentos');

async function savePdf({ name, html }: PrintedDocument): Promise<string> {
  const { uri } = await Print.printToFileAsync({ html, margins: IOS_MARGINS });
  getOutputDirectory().create({ idempotent: true });
  const outputFile = new File(getOutputDirectory(), `${name}.pdf`);
  await new File(uri).move(outputFile, { overwrite: true });
  return outputFile.uri;
}

export const phoneDocuments: Documents = {
  async open(document) {
    const uri = await savePdf(document);
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && error.code === CLOSED_UNPRINTED))
        throw error;
    }
  },

  async share(document) {
    if (!(await Sharing.isAvailableAsync())) return false;
    const uri = await savePdf(document);
    await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    return true;
  },

  eraseSaved() {
    if (getOutputDirectory().exists) getOutputDirectory().delete();
  },
};
