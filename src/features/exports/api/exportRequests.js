import { httpClient } from '../../../api/httpClient';

async function fetchExport({ path, params }, format) {
  const { data } = await httpClient.get(path, { params: { ...params, format } });
  return data;
}

/** Decoding the response can remove the byte order mark, which Excel needs to read UTF-8. */
export async function fetchCsv(source) {
  return (await fetchExport(source, 'csv')).replace(/^\uFEFF?/, '\uFEFF');
}

export const fetchPrintableHtml = (source) => fetchExport(source, 'html');
