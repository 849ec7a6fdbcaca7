import { readFileSync } from 'node:fs';
import { formatDate } from '../../lib/formatting.js';
import { MISSING_TEXT } from './exportDocument.js';

const STYLES = readFileSync(new URL('./print.css', import.meta.url), 'utf8');

// WebKit on iOS does not repeat `thead` after a page break, so each page has its own table.
// The count leaves room for some rows to wrap.
const PAGE_ROW_COUNT = 20;

const DECIMAL_FORMAT = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 2 });

const FORMATTERS_BY_TYPE = {
  text: String,
  number: String,
  date: formatDate,
  minutes: (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
  pence: (pence) => DECIMAL_FORMAT.format(pence / 100),
  amount: (amount) => DECIMAL_FORMAT.format(amount),
};

const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.codePointAt(0)};`);

function renderCell({ key, type }, row) {
  const value = row[key];
  if (value === null && type === 'pence') return `<td class="missing">${MISSING_TEXT}</td>`;
  if (value === null || value === undefined) return '<td></td>';
  if (value === 0) return '<td class="zero">–</td>';
  return `<td class="${type} ${key}">${escapeHtml(FORMATTERS_BY_TYPE[type](value))}</td>`;
}

function renderHeaderCell({ key, title, type }, currency) {
  return `<th class="${type} ${key}">${escapeHtml(type === 'pence' ? `${title} (${currency})` : title)}</th>`;
}

function renderPage(document, { organisationName, pageIndex, pageCount }) {
  const { title, details, currency, totals, notes } = document;
  const columns = document.columns.filter((column) => !column.isCsvOnly);
  const rows = document.rows.slice(pageIndex * PAGE_ROW_COUNT, (pageIndex + 1) * PAGE_ROW_COUNT);
  const renderCells = (row) => columns.map((column) => renderCell(column, row)).join('');
  const isLastPage = pageIndex === pageCount - 1;

  return `<section>
<header>
<div><h1>${escapeHtml(title)}</h1><p>${escapeHtml(details.join(' · '))}</p></div>
<aside><strong>${escapeHtml(organisationName)}</strong><p>Page ${pageIndex + 1} of ${pageCount}</p></aside>
</header>
<table>
<thead><tr>${columns.map((column) => renderHeaderCell(column, currency)).join('')}</tr></thead>
<tbody>
${rows.map((row) => `<tr>${renderCells(row)}</tr>`).join('\n')}
${isLastPage ? `<tr class="totals">${renderCells(totals)}</tr>` : ''}
</tbody>
</table>
${isLastPage ? `<footer>${escapeHtml(['Time is in hours and minutes.', ...notes].join(' '))}</footer>` : ''}
</section>`;
}

/** Renders an `ExportDocument` as self-contained A4 landscape pages, which the app prints to PDF. */
export function renderHtml(document, organisationName) {
  const pageCount = Math.max(1, Math.ceil(document.rows.length / PAGE_ROW_COUNT));
  const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
    renderPage(document, { organisationName, pageIndex, pageCount }),
  );

  return `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>${escapeHtml(document.title)}</title><style>${STYLES}</style></head>
<body>${pages.join('\n')}</body>
</html>`;
}
