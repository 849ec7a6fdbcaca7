import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deleteDownloads } from '../../src/services/downloads';
import { exportService } from '../../src/services/exportService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it('shares the latest content when a file name is exported twice', async () => {
  await exportService.shareCsv('Payroll.csv', 'first');

  await exportService.shareCsv('Payroll.csv', 'second');

  expect(await getSharedFile().text()).toBe('second');
});

it('shares the printed PDF under the requested file name', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await exportService.sharePdf('Payroll.pdf', '<p></p>');

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['Payroll.pdf', '%PDF']);
});

it('deletes an export with the other downloads', async () => {
  await exportService.shareCsv('Payroll.csv', 'content');

  deleteDownloads();

  expect(getSharedFile().exists).toBe(false);
});
