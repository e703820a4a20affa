import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { Documents, PrintedDocument } from '../world';

/** iOS reports a print window that was closed without printing as this error. */
const CLOSED_UNPRINTED = 'ERR_PRINT_INCOMPLETE';

const folder = () => new Directory(Paths.document, 'documentos');

async function savePdf({ name, html }: PrintedDocument): Promise<string> {
  const { uri } = await Print.printToFileAsync({ html });
  folder().create({ idempotent: true });
  const saved = new File(folder(), `${name}.pdf`);
  await new File(uri).move(saved, { overwrite: true });
  return saved.uri;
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
    if (folder().exists) folder().delete();
  },
};
