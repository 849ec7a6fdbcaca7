import { buildReceiptImage } from '../../server/dev/seed/sampleFiles/receiptImage.js';
import { pressButton } from './interactions.js';

export const RECEIPT_IMAGE = buildReceiptImage({
  merchant: 'Minster Cabs',
  item: 'Taxi fare',
  date: '2027-01-12',
  amount: 18.4,
});

/** Presses a source button of a `FileField`, and answers the browser's file chooser. */
export async function pickFile(page, buttonName, { name, contentType, content }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles({ name, mimeType: contentType, buffer: content });
}
