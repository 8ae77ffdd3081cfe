import { BLOCK_SIZE_M, GRID_ORIGIN } from '@nearwell/dev/streets';

import type { Projection, ScreenPoint } from './projection';

const CROSSING_SIZE_M = 40;

/** Blocks are indexed by [north-east, south-east] offset from the origin. */
const PARK_BLOCKS = [
  [0, 2],
  [2, 1],
  [10, 7],
  [5, 9],
  [6, 9],
] as const;
const PARK_PERIOD_BLOCKS = 13;

const AVENUE_OFFSET_NORTH_M = 350;
const AVENUE_PERIOD_M = 3100;
const AVENUE_SLOPE = -0.18;

/** In points. Features that would be closer together are thinned out or omitted. */
const MIN_FEATURE_SPACING = 14;

/** Each feature is a list of lines or polygons. */
interface StreetLayout {
  pointsPerMeter: number;
  streets: ScreenPoint[][];
  crossings: ScreenPoint[][];
  parks: ScreenPoint[][];
  avenues: ScreenPoint[][];
}

type Range = [min: number, max: number];

interface Grid {
  /** In points. */
  blockSize: number;
  visibleColumns: Range;
  visibleRows: Range;
  getCrossing: (column: number, row: number) => ScreenPoint;
}

/** Returns the visible part of an endless town whose streets run north-east and south-east. */
export function getStreetLayout(projection: Projection): StreetLayout {
  const pointsPerMeter = projection.getPointsPerMeter(GRID_ORIGIN.lat);
  const grid = createGrid(projection, BLOCK_SIZE_M * pointsPerMeter);
  return {
    pointsPerMeter,
    streets: getStreets(grid),
    crossings: getCrossings(grid, CROSSING_SIZE_M * pointsPerMeter),
    parks: getParks(grid),
    avenues: getAvenues(projection, pointsPerMeter),
  };
}

function createGrid({ size, toScreenPoint }: Projection, blockSize: number): Grid {
  const origin = toScreenPoint(GRID_ORIGIN);
  const diagonal = blockSize * Math.SQRT2;
  const getColumn = (x: number, y: number): number => (x - origin.x - (y - origin.y)) / diagonal;
  const getRow = (x: number, y: number): number => (x - origin.x + (y - origin.y)) / diagonal;
  return {
    blockSize,
    visibleColumns: [getColumn(0, size.height), getColumn(size.width, 0)],
    visibleRows: [getRow(0, 0), getRow(size.width, size.height)],
    getCrossing: (column, row) => ({
      x: origin.x + ((row + column) * diagonal) / 2,
      y: origin.y + ((row - column) * diagonal) / 2,
    }),
  };
}

function getStreets({
  blockSize,
  visibleColumns,
  visibleRows,
  getCrossing,
}: Grid): ScreenPoint[][] {
  const step = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_FEATURE_SPACING / blockSize)));
  return [
    ...listMultiples(step, visibleColumns).map((column) =>
      visibleRows.map((row) => getCrossing(column, row)),
    ),
    ...listMultiples(step, visibleRows).map((row) =>
      visibleColumns.map((column) => getCrossing(column, row)),
    ),
  ];
}

/** An upright square on a diagonal crossing cuts the corners off its four blocks. */
function getCrossings(grid: Grid, crossingSize: number): ScreenPoint[][] {
  if (grid.blockSize < MIN_FEATURE_SPACING) return [];
  const half = crossingSize / 2;
  return listCells(grid, 1).map(([column, row]) => {
    const { x, y } = grid.getCrossing(column, row);
    return [
      { x: x - half, y: y - half },
      { x: x + half, y: y - half },
      { x: x + half, y: y + half },
      { x: x - half, y: y + half },
    ];
  });
}

function getParks(grid: Grid): ScreenPoint[][] {
  if (grid.blockSize * PARK_PERIOD_BLOCKS < 2 * MIN_FEATURE_SPACING) return [];
  return listCells(grid, PARK_PERIOD_BLOCKS).flatMap(([firstColumn, firstRow]) =>
    PARK_BLOCKS.map(([columnOffset, rowOffset]) => {
      const column = firstColumn + columnOffset;
      const row = firstRow + rowOffset;
      return [
        grid.getCrossing(column, row),
        grid.getCrossing(column + 1, row),
        grid.getCrossing(column + 1, row + 1),
        grid.getCrossing(column, row + 1),
      ];
    }),
  );
}

function getAvenues({ size, toScreenPoint }: Projection, pointsPerMeter: number): ScreenPoint[][] {
  const period = AVENUE_PERIOD_M * pointsPerMeter;
  if (period < MIN_FEATURE_SPACING) return [];
  const origin = toScreenPoint(GRID_ORIGIN);
  const leftY = origin.y - AVENUE_OFFSET_NORTH_M * pointsPerMeter - origin.x * AVENUE_SLOPE;
  const deltaY = size.width * AVENUE_SLOPE;
  return listMultiples(period, [-leftY, size.height - deltaY - leftY]).map((offset) => [
    { x: -size.width, y: leftY + offset - deltaY },
    { x: 2 * size.width, y: leftY + offset + 2 * deltaY },
  ]);
}

/** Returns the [column, row] at which each visible square of `step` by `step` blocks starts. */
function listCells({ visibleColumns, visibleRows }: Grid, step: number): [number, number][] {
  const rows = listMultiples(step, visibleRows);
  return listMultiples(step, visibleColumns).flatMap((column) =>
    rows.map((row): [number, number] => [column, row]),
  );
}

/** Returns the multiples of `step` in the range, and the nearest one beyond each end. */
function listMultiples(step: number, [min, max]: Range): number[] {
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}
