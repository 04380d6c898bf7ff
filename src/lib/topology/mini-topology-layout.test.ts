import * as fc from 'fast-check';

import { buildExtender, buildGateway } from '@dev/api/nodes';

import { layOutMiniTopology } from './mini-topology-layout';
import { buildNodeTree } from './node-tree';

const parentIndexes = fc.array(fc.nat(15), { maxLength: 15, size: 'max' });
const widths = fc.integer({ min: 246, max: 400 });

function layOutRandomTree(indexes: number[], width: number) {
  const nodes = [buildGateway()];
  for (const index of indexes) nodes.push(buildExtender(nodes[index % nodes.length]!));
  const { internet, positions, height } = layOutMiniTopology(buildNodeTree(nodes), width);
  return { circles: [internet, ...positions.values()], height };
}

test('keeps up to 16 nodes inside the drawing', () => {
  fc.assert(
    fc.property(parentIndexes, widths, (indexes, width) => {
      const { circles, height } = layOutRandomTree(indexes, width);
      const margins = circles.map(
        ({ x, y, radius }) => Math.min(x, y, width - x, height - y) - radius,
      );
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});

test('never overlaps two nodes', () => {
  fc.assert(
    fc.property(parentIndexes, widths, (indexes, width) => {
      const { circles } = layOutRandomTree(indexes, width);
      const gaps = circles.flatMap((first, index) =>
        circles
          .slice(index + 1)
          .map(
            (second) =>
              Math.hypot(first.x - second.x, first.y - second.y) - first.radius - second.radius,
          ),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});
