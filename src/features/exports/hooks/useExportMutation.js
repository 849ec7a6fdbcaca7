import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { fetchCsv, fetchPrintableHtml } from '../api/exportRequests';

// At four bytes a character, this stays under the file systems' limit of 255 bytes.
const MAX_NAME_LENGTH = 60;

// Every ASCII character that is not a letter or a digit.
const UNSAFE_CHARACTERS = /[^A-Za-z0-9\u0080-\uFFFF]+/g;

function buildFileName(name, extension) {
  return `${[...name.replace(UNSAFE_CHARACTERS, '-')].slice(0, MAX_NAME_LENGTH).join('').replace(/-$/, '')}.${extension}`;
}

/** `mutate('csv' | 'pdf')` downloads `source` and opens the share sheet. */
export function useExportMutation(source) {
  const services = useServices();

  async function shareExport(format) {
    const fileName = buildFileName(source.name, format);
    if (format === 'csv') await services.exports.shareCsv(fileName, await fetchCsv(source));
    else await services.exports.sharePdf(fileName, await fetchPrintableHtml(source));
  }

  return useMutation({ mutationFn: shareExport, onError: showErrorToast });
}
