@page {
  size: A4 landscape;
  margin: 12mm;
}
body {
  margin: 0;
  color: #1a1d26;
  font:
    8.5pt/1.25 -apple-system,
    Roboto,
    Arial,
    sans-serif;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
section + section {
  break-before: page;
}
header {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 24pt;
  margin-bottom: 12pt;
}
h1 {
  margin: 0;
  font-size: 18pt;
  letter-spacing: -0.02em;
}
header p {
  margin: 2pt 0 0;
  color: #5f6775;
  font-size: 10pt;
}
aside {
  flex-shrink: 0;
  max-width: 40%;
  color: #b23a0b;
  font-size: 11pt;
  text-align: right;
}
table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
}
tr {
  break-inside: avoid;
}
th,
td {
  padding: 3.5pt 4pt;
  border-bottom: 0.5pt solid #e5e7eb;
  text-align: right;
  vertical-align: top;
}
th {
  border-bottom: 1pt solid #cf4510;
  background: #ffebdd;
  color: #b23a0b;
  font-size: 8pt;
  vertical-align: bottom;
}
.text,
.date {
  text-align: left;
}
header,
td.text {
  overflow-wrap: anywhere;
}
th.name {
  width: 17%;
}
td.name {
  font-weight: 600;
}
th.payPence,
th.amount {
  width: 6.5%;
}
th.note {
  width: 10%;
}
td.note {
  color: #5f6775;
}
.note,
.statusText {
  padding-left: 10pt;
}
.zero {
  color: #8a919e;
}
.missing {
  color: #be123c;
  font-weight: 600;
}
.totals td {
  border-top: 1pt solid #1a1d26;
  border-bottom: 0;
  font-weight: 700;
  white-space: nowrap;
}
footer {
  margin-top: 10pt;
  color: #5f6775;
  font-size: 8pt;
}
