import * as fc from 'fast-check';
import {
  blockOffset,
  draggedPosition,
  fitStamp,
  freeTravel,
  largestShortSide,
  stampMetrics,
} from '../stampLayout';

const fitOf = (textSize, ...texts) => fitStamp({ textSize, rows: texts.map((text) => ({ text })) });

test.each([
  ['S', 66],
  ['M', 84],
  ['L', 102],
])('size %s is %d px on a short side of 3000', (textSize, pixels) => {
  expect(stampMetrics(fitOf(textSize, '2027-01-07'), 3000).fontSize).toBeCloseTo(pixels);
});

test('a block as wide as its frame keeps its place across when dragged', () => {
  expect(draggedPosition({ posX: 1, posY: 1 }, { x: -50, y: -100 }, { x: 0, y: 400 })).toEqual({
    posX: 1,
    posY: 0.75,
  });
});

test('the block stays inside any frame, at any size and after any drag', () => {
  const side = fc.integer({ min: 40, max: 5000 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const distance = fc.integer({ min: -9000, max: 9000 });
  const cases = fc.record({
    frame: fc.record({ width: side, height: side }),
    from: fc.record({ posX: fraction, posY: fraction }),
    movement: fc.record({ x: distance, y: distance }),
    textSize: fc.constantFrom('S', 'M', 'L'),
    lengths: fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 1, maxLength: 7 }),
  });

  const staysInside = ({ frame, from, movement, textSize, lengths }) => {
    const fit = fitOf(textSize, ...lengths.map((length) => '가'.repeat(length)));
    const metrics = stampMetrics(fit, Math.min(frame.height, largestShortSide(fit, frame)));
    const { fontSize, lineHeight, paddingX, paddingY, maxWidth, margin } = metrics;

    // A Hangul syllable is one em wide.
    const perLine = Math.floor((maxWidth - 2 * paddingX) / fontSize);
    const lines = lengths.reduce((sum, length) => sum + Math.ceil(length / perLine), 0);
    const block = {
      width: Math.min(perLine, Math.max(...lengths)) * fontSize + 2 * paddingX,
      height: lines * lineHeight + 2 * paddingY,
    };
    const travel = freeTravel(frame, block, margin);
    const { x, y } = blockOffset(draggedPosition(from, movement, travel), travel, margin);

    expect(Math.min(x, y)).toBeGreaterThan(0);
    expect(x + block.width).toBeLessThan(frame.width);
    expect(y + block.height).toBeLessThan(frame.height);
  };
  fc.assert(fc.property(cases, staysInside), { seed: 107, numRuns: 300 });
});
