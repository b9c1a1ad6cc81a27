import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from './documentService';

/** In points. iOS ignores the report's `@page` margin, which Android uses. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The directory that expo-print writes to, so that one deletion covers every export. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

export const documentAdapter: DocumentService = {
  sharePdf: async (fileName, html) => {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const file = new File(getExportDirectory(), fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  shareJson: async (fileName, json) => {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  deleteExports: () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
