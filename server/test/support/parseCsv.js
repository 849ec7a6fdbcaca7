const FIELD_FORMAT = /(?:"(?<quotedText>(?:[^"]|"")*)"|(?<plainText>[^",\r]*))(?<delimiter>,|\r\n)/gy;

/** Parses RFC 4180 text into one object a record, keyed by the header. */
export function parseCsv(csv) {
  const records = [[]];
  for (const { groups } of csv.replace(/^\uFEFF/, '').matchAll(FIELD_FORMAT)) {
    records.at(-1).push(groups.plainText ?? groups.quotedText.replaceAll('""', '"'));
    if (groups.delimiter !== ',') records.push([]);
  }
  const [titles, ...rows] = records.slice(0, -1);
  return rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])));
}
