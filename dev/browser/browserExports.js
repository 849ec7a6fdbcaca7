function downloadFile(fileName, content, type) {
  const url = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

export const browserExports = {
  shareCsv: async (fileName, csv) => downloadFile(fileName, csv, 'text/csv'),
  sharePdf: async (_fileName, html) => printHtml(html),
};
