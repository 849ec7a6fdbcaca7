import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { prepareDownloadFile } from './downloads';

// In points. Android takes its margins from the page's CSS instead.
const A4_LANDSCAPE = { width: 842, height: 595, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

export const exportService = {
  async shareCsv(fileName, csv) {
    const file = prepareDownloadFile(fileName);
    file.create();
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_LANDSCAPE });
    const file = prepareDownloadFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
