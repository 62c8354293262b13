import { calculateBoardGeometry, calculateCardOffsets } from './board-layout';
import { calculateEdgeScrollVelocity, findCardAt, findDropTarget, type BoardMeasurements } from './drag-geometry';

const geometry = calculateBoardGeometry(390, 3);
const measurements: BoardMeasurements = {
  cardOffsets: [[82, 104, 82], [82], []].map(calculateCardOffsets),
  boardScrollOffset: 0,
  columnScrollOffsets: {},
  chipRowTop: 600,
  chipCenters: [100, 200, 300],
  chipScrollOffset: 0,
};

describe('findCardAt', () => {
  it('accounts for cards of different heights', () => {
    expect(findCardAt({ x: 100, y: 245 }, geometry, measurements)).toEqual({ columnIndex: 0, cardIndex: 1, top: 90 });
  });

  it.each([
    { scrolled: { boardScrollOffset: 245 }, expected: { columnIndex: 1, cardIndex: 0 } },
    { scrolled: { columnScrollOffsets: { 0: 200 } }, expected: { columnIndex: 0, cardIndex: 2 } },
  ])('accounts for $scrolled', ({ scrolled, expected }) => {
    expect(findCardAt({ x: 100, y: 60 }, geometry, { ...measurements, ...scrolled })).toMatchObject(expected);
  });

  it.each([
    ['a column header', { x: 100, y: 20 }],
    ['the page margin', { x: 8, y: 60 }],
    ['the space below the last card', { x: 100, y: 400 }],
  ])('returns null for %s', (_description, point) => {
    expect(findCardAt(point, geometry, measurements)).toBeNull();
  });
});

describe('findDropTarget', () => {
  it("returns the boundary nearest to the card's top edge", () => {
    expect(findDropTarget({ x: 100, y: 260 }, 220, geometry, measurements)).toMatchObject({ cardIndex: 2, top: 202 });
  });

  it('returns the start of an empty column', () => {
    const scrolled = { ...measurements, boardScrollOffset: 521 };

    expect(findDropTarget({ x: 300, y: 500 }, 460, geometry, scrolled)).toMatchObject({ columnIndex: 2, cardIndex: 0 });
  });

  it('returns the nearest chip while the pointer is in the chip row', () => {
    expect(findDropTarget({ x: 380, y: 620 }, 580, geometry, measurements)).toMatchObject({
      columnIndex: 2,
      isChip: true,
    });
  });
});

it.each([
  [-40, -0.8],
  [28, -0.4],
  [200, 0],
  [390, 0.8],
])('calculateEdgeScrollVelocity at position %d is %d', (position, expectedVelocity) => {
  expect(calculateEdgeScrollVelocity(position, 390)).toBe(expectedVelocity);
});
