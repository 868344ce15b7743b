import { memo, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

const BLOCK_WIDTH_M = 92;
const BLOCK_HEIGHT_M = 70;
const STREET_WIDTH_M = 9;
const GRID_ROTATION_DEGREES = -14;
/** Above this many blocks from the center to an edge, buildings are omitted. */
const MAX_DETAILED_BLOCK_COUNT = 9;

const LIGHT_COLORS = {
  street: '#FFFFFF',
  block: '#E9EBEE',
  building: '#DEE1E6',
  park: '#D2E8D0',
  water: '#BCDCF5',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  street: '#3A3E45',
  block: '#23262A',
  building: '#2A2D32',
  park: '#1F3627',
  water: '#1B3450',
};

type Feature = 'block' | 'building' | 'park' | 'water';

interface StreetLayerProps {
  /** The center of the view in meters; y increases southwards. */
  x: number;
  y: number;
  /** The distance from the center to a corner of the view. */
  extentM: number;
  isDark: boolean;
}

/** Returns a stable pseudo-random number from 0 to 1. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7 + 2) * 43758.5453) % 1;
}

function buildRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function buildBlockPaths(column: number, row: number): [Feature, string][] {
  const x = column * BLOCK_WIDTH_M;
  const y = row * BLOCK_HEIGHT_M;
  const width = BLOCK_WIDTH_M - STREET_WIDTH_M * (column % 4 === 0 ? 2 : 1);
  const height = BLOCK_HEIGHT_M - STREET_WIDTH_M * (row % 4 === 0 ? 2 : 1);

  if ((column + 3) % 17 === 0) {
    const waterHeight = row % 4 === 0 ? height : BLOCK_HEIGHT_M;
    return [['water', buildRectPath(x, y, width, waterHeight)]];
  }
  const outline = buildRectPath(x, y, width, height);
  if (hashCell(Math.floor(column / 2), Math.floor(row / 2)) < 0.16) {
    return [['park', outline]];
  }
  const split = width * (0.35 + 0.3 * hashCell(column, row));
  const depth = height * (0.35 + 0.3 * hashCell(row, column));
  return [
    ['block', outline],
    ['building', buildRectPath(x + 6, y + 6, split - 9, height - 12)],
    ['building', buildRectPath(x + split + 3, y + 6, width - split - 9, depth)],
  ];
}

function buildFeaturePaths({
  x,
  y,
  extentM,
}: StreetLayerProps): Record<Feature, string> {
  const angle = (-GRID_ROTATION_DEGREES * Math.PI) / 180;
  const gridX = x * Math.cos(angle) - y * Math.sin(angle);
  const gridY = x * Math.sin(angle) + y * Math.cos(angle);
  const blockCount = Math.ceil(extentM / BLOCK_HEIGHT_M) + 1;
  const paths = { block: '', building: '', park: '', water: '' };

  for (let column = -blockCount; column <= blockCount; column++) {
    for (let row = -blockCount; row <= blockCount; row++) {
      const blockPaths = buildBlockPaths(
        Math.round(gridX / BLOCK_WIDTH_M) + column,
        Math.round(gridY / BLOCK_HEIGHT_M) + row,
      );
      for (const [feature, path] of blockPaths) {
        paths[feature] += path;
      }
    }
  }
  return blockCount > MAX_DETAILED_BLOCK_COUNT
    ? { ...paths, building: '' }
    : paths;
}

/** An endless generated city, drawn in meters. */
export const StreetLayer = memo((props: StreetLayerProps): ReactNode => {
  const { x, y, extentM, isDark } = props;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const paths = buildFeaturePaths(props);
  return (
    <>
      <Rect
        x={x - extentM}
        y={y - extentM}
        width={extentM * 2}
        height={extentM * 2}
        fill={colors.street}
      />
      <G transform={`rotate(${GRID_ROTATION_DEGREES})`}>
        <Path d={paths.block} fill={colors.block} />
        <Path d={paths.building} fill={colors.building} />
        <Path d={paths.park} fill={colors.park} />
        <Path d={paths.water} fill={colors.water} />
      </G>
    </>
  );
});
