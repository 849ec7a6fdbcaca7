// Draws a till receipt in a dot-matrix font as a greyscale PNG.
import { crc32, deflateSync } from 'node:zlib';

// A glyph is five columns of seven dots. Each column is one byte, with the top dot in the lowest bit.
const GLYPH_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ.-/ ';
const GLYPH_COLUMNS = Buffer.from(
  '3e5149453e00427f400042615149462141454b311814127f1027454545393c4a4949300171090503' +
    '3649494936064949291e7e1111117e7f494949363e414141227f4141221c7f494949417f09090901' +
    '3e4149497a7f0808087f00417f41002040413f017f081422417f404040407f020c027f7f0408107f' +
    '3e4141413e7f090909063e4151215e7f09192946464949493101017f01013f4040403f1f2040201f' +
    '3f4038403f6314081463070870080761514945430060600000080808080820100804020000000000',
  'hex',
);
const GLYPH_WIDTH = 5;

// Sizes in dots.
const CELL_WIDTH = 6;
const CELL_HEIGHT = 12;
const PAPER_PADDING = 12;
const TEXT_LEFT = 52;
const TEXT_TOP = 26;

const PIXELS_PER_DOT = 3;
const LINE_LENGTH = 22;
const GREY_LEVELS = { ink: 45, background: 110, paper: 250 };

function getGreyLevel(lines, x, y) {
  const isOnPaper = (position, length) => position >= -PAPER_PADDING && position < length + PAPER_PADDING;
  if (!isOnPaper(x, LINE_LENGTH * CELL_WIDTH) || !isOnPaper(y, lines.length * CELL_HEIGHT))
    return GREY_LEVELS.background;

  const character = lines[Math.floor(y / CELL_HEIGHT)]?.[Math.floor(x / CELL_WIDTH)];
  if (!character || x % CELL_WIDTH >= GLYPH_WIDTH) return GREY_LEVELS.paper;
  const column = GLYPH_COLUMNS[GLYPH_CHARACTERS.indexOf(character) * GLYPH_WIDTH + (x % CELL_WIDTH)];
  return (column >> (y % CELL_HEIGHT)) & 1 ? GREY_LEVELS.ink : GREY_LEVELS.paper;
}

function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

function encodePng(rows) {
  const signature = Buffer.from('89504e470d0a1a0a', 'hex');
  const greyscaleFormat = Buffer.of(8, 0, 0, 0, 0);
  const noFilter = Buffer.of(0);
  return Buffer.concat([
    signature,
    encodeChunk(
      'IHDR',
      Buffer.concat([encodeUint32(rows[0].length), encodeUint32(rows.length), greyscaleFormat]),
    ),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows.flatMap((row) => [noFilter, row])))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

function drawLines(lines) {
  const width = LINE_LENGTH * CELL_WIDTH + 2 * TEXT_LEFT;
  const height = lines.length * CELL_HEIGHT + 2 * TEXT_TOP;
  const rows = [];
  for (let y = 0; y < height; y += 1) {
    const row = new Uint8Array(width * PIXELS_PER_DOT);
    for (let x = 0; x < width; x += 1) {
      row.fill(
        getGreyLevel(lines, x - TEXT_LEFT, y - TEXT_TOP),
        x * PIXELS_PER_DOT,
        (x + 1) * PIXELS_PER_DOT,
      );
    }
    rows.push(...Array(PIXELS_PER_DOT).fill(row));
  }
  return encodePng(rows);
}

const centreText = (text) => text.padStart((LINE_LENGTH + text.length) / 2);

/** Returns the `name`, `contentType` and `content` of a file row. */
export function buildReceiptImage({ merchant, item, date, amount }) {
  const formatPrice = (label) => label + amount.toFixed(2).padStart(LINE_LENGTH - label.length);
  const separator = '-'.repeat(LINE_LENGTH);
  const lines = [
    centreText(merchant),
    centreText(date.split('-').reverse().join('/')),
    separator,
    formatPrice(item),
    separator,
    formatPrice('Total'),
    formatPrice('Paid by card'),
    '',
    centreText('Thank you'),
  ];
  return {
    name: 'Receipt.png',
    contentType: 'image/png',
    content: drawLines(lines.map((line) => line.toUpperCase())),
  };
}
