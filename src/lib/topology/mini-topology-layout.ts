import type { TreeEntry } from './node-tree';

export interface Position {
  x: number;
  y: number;
  radius: number;
}

export interface MiniTopologyLayout {
  height: number;
  internet: Position;
  /** By node id. */
  positions: Map<string, Position>;
  labelWidth: number;
  /** True for the ring layout, which has no room for the extenders' labels. */
  isCompact: boolean;
  /** True when a column is too narrow for a name and a status on one line. */
  hasStackedLabels: boolean;
}

const INTERNET_RADIUS = 21;
const INTERNET_X = 28;
const GATEWAY_RADIUS = 29;
const EXTENDER_RADIUS = 20;

const MAX_COLUMN_LEAF_COUNT = 3;
const MAX_COLUMN_DEPTH = 2;
const ROW_HEIGHT = 78;
const TOP_MARGIN = 36;
const BOTTOM_MARGIN = 56;
const MIN_ONE_LINE_LABEL_WIDTH = 100;
const LABEL_LINE_HEIGHT = 16;

const RING_HEIGHT = 232;
const RING_MARGIN = 20;
const RING_NODE_RADIUS = 12;
// The rest of the ring stays free for the link to the internet.
const RING_ARC = (280 / 180) * Math.PI;
const MAX_RING_STEP = Math.PI / 4;

/** Positions `entries`, the result of `buildNodeTree`, in a drawing that is `width` points wide. */
export function layOutMiniTopology(
  entries: readonly TreeEntry[],
  width: number,
): MiniTopologyLayout {
  const leaves = entries.filter((entry) => entry.children.length === 0);
  const maxDepth = Math.max(0, ...entries.map((entry) => entry.depth));
  return leaves.length <= MAX_COLUMN_LEAF_COUNT && maxDepth <= MAX_COLUMN_DEPTH
    ? layOutColumns(entries, leaves, maxDepth, width)
    : layOutRing(entries, width);
}

/** One column for each depth and one row for each leaf, with parents centered on their children. */
function layOutColumns(
  entries: readonly TreeEntry[],
  leaves: readonly TreeEntry[],
  maxDepth: number,
  width: number,
): MiniTopologyLayout {
  const columnWidth = maxDepth === 0 ? width / 2 : (width - INTERNET_X) / (maxDepth + 1.5);
  const internetX = maxDepth === 0 ? width / 4 : INTERNET_X;
  const hasStackedLabels = columnWidth < MIN_ONE_LINE_LABEL_WIDTH;
  const extraLineHeight = hasStackedLabels ? LABEL_LINE_HEIGHT : 0;
  const rowHeight = ROW_HEIGHT + extraLineHeight;
  const rowSpan = Math.max(0, leaves.length - 1) * rowHeight;

  function getY(entry: TreeEntry): number {
    if (entry.children.length === 0) return TOP_MARGIN + leaves.indexOf(entry) * rowHeight;
    const childYs = entry.children.map(getY);
    return (Math.min(...childYs) + Math.max(...childYs)) / 2;
  }

  const positions = new Map(
    entries.map((entry) => [
      entry.node.id,
      {
        x: internetX + (entry.depth + 1) * columnWidth,
        y: getY(entry),
        radius: entry.parent ? EXTENDER_RADIUS : Math.min(GATEWAY_RADIUS, columnWidth / 3),
      },
    ]),
  );
  return {
    height: TOP_MARGIN + rowSpan + BOTTOM_MARGIN + extraLineHeight,
    internet: {
      x: internetX,
      y: entries[0] ? getY(entries[0]) : TOP_MARGIN,
      radius: INTERNET_RADIUS,
    },
    positions,
    labelWidth: columnWidth - 4,
    isCompact: false,
    hasStackedLabels,
  };
}

/** The extenders around the gateway. Depth-first order puts each next to its parent or a sibling. */
function layOutRing(entries: readonly TreeEntry[], width: number): MiniTopologyLayout {
  const center = { x: width * 0.56, y: RING_HEIGHT / 2 };
  const radiusX = width - center.x - RING_MARGIN;
  const radiusY = center.y - RING_MARGIN;
  const gapCount = entries.length - 2;
  const angleStep = Math.min(MAX_RING_STEP, RING_ARC / gapCount);

  const positions = new Map(
    entries.map((entry, index) => {
      const angle = (index - 1 - gapCount / 2) * angleStep;
      const position = entry.parent
        ? {
            x: center.x + radiusX * Math.cos(angle),
            y: center.y + radiusY * Math.sin(angle),
            radius: RING_NODE_RADIUS,
          }
        : { ...center, radius: GATEWAY_RADIUS };
      return [entry.node.id, position];
    }),
  );
  return {
    height: RING_HEIGHT,
    internet: { x: INTERNET_X, y: center.y, radius: INTERNET_RADIUS },
    positions,
    labelWidth: radiusX,
    isCompact: true,
    hasStackedLabels: false,
  };
}
