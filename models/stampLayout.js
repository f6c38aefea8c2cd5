import sumBy from 'lodash/sumBy';
import { countLines, widthInEms } from '../utils/measureText';

// Every length is a fraction of the picture's short side, so that the preview and the photo wrap
// at the same words.
const FONT_SIZES = { S: 0.022, M: 0.028, L: 0.034 };
const MARGIN = 0.025;
const MAX_EXTENT = 1 - 2 * MARGIN;

// These are in ems.
const LINE_HEIGHT = 1.35;
const PADDING_X = 0.7;
const PADDING_Y = 0.4;
const CELL_PADDING_Y = 0.15;
const RULE = 0.07;
const WIDEST_LABEL = 7.5;

/** The widths, in ems, of the texts in the board's two columns. */
function boardColumns(board, fontSize) {
  const labels = board?.rows.map(({ label }) => widthInEms(label)) ?? [];
  const label = Math.min(WIDEST_LABEL, Math.max(0, ...labels) + 0.2);
  return { label, value: MAX_EXTENT / fontSize - label - RULE - 4 * PADDING_X };
}

function boardHeightInEms(board, fontSize) {
  if (!board) return 0;
  const columns = boardColumns(board, fontSize);
  const rowHeight = (lines) => lines * LINE_HEIGHT + 2 * CELL_PADDING_Y + RULE;
  const linesOf = ({ label, value }) =>
    Math.max(countLines(label, columns.label), countLines(value, columns.value));
  return rowHeight(1) + sumBy(board.rows, (row) => rowHeight(linesOf(row)));
}

/** The most that the block can be high at this font size. */
function tallestHeight({ rows, board }, fontSize) {
  const ems = MAX_EXTENT / fontSize - 2 * PADDING_X;
  const lines = sumBy(rows, ({ text }) => countLines(text, ems));
  // Measured rows and typed text are padded apart.
  return (
    (lines * LINE_HEIGHT + 4 * PADDING_Y + RULE + boardHeightInEms(board, fontSize)) * fontSize
  );
}

/** The chosen size, or the nearest smaller one at which nothing is cut off. */
export function fitStamp(stamp, fontSize = FONT_SIZES[stamp.textSize]) {
  const height = tallestHeight(stamp, fontSize);
  if (height > MAX_EXTENT) return fitStamp(stamp, fontSize * 0.97);
  return { fontSize, height, columns: boardColumns(stamp.board, fontSize) };
}

/** The block's lengths on a picture with this short side. */
export function stampMetrics(fit, shortSide) {
  const fontSize = fit.fontSize * shortSide;
  const { columns } = fit;
  return {
    fontSize,
    lineHeight: LINE_HEIGHT * fontSize,
    paddingX: PADDING_X * fontSize,
    paddingY: PADDING_Y * fontSize,
    cellPaddingY: CELL_PADDING_Y * fontSize,
    rule: RULE * fontSize,
    labelWidth: columns.label * fontSize,
    valueWidth: columns.value * fontSize,
    margin: MARGIN * shortSide,
    maxWidth: MAX_EXTENT * shortSide,
  };
}

/** The largest short side to draw for, when only `frame` of the picture is free for the block. */
export function largestShortSide(fit, frame) {
  return Math.min(frame.width, frame.height / (fit.height + 2 * MARGIN));
}

/** How far the block can move. `posX` and `posY` are fractions of this. */
export function freeTravel(frame, block, margin) {
  'worklet';
  return {
    x: Math.max(0, frame.width - 2 * margin - block.width),
    y: Math.max(0, frame.height - 2 * margin - block.height),
  };
}

export function blockOffset({ posX, posY }, travel, margin) {
  'worklet';
  return { x: margin + posX * travel.x, y: margin + posY * travel.y };
}

export function draggedPosition({ posX, posY }, movement, travel) {
  'worklet';
  const along = (start, distance, room) =>
    room < 1 ? start : Math.min(1, Math.max(0, start + distance / room));
  return { posX: along(posX, movement.x, travel.x), posY: along(posY, movement.y, travel.y) };
}
