import type { NodeResponse } from '@/lib/api/generated/models';
import { buildExtender, buildGateway } from '@dev/api/nodes';

import { buildNodeTree } from './node-tree';

const gateway = buildGateway({ name: 'Gateway' });

function getOutline(nodes: NodeResponse[]) {
  return buildNodeTree(nodes).map(({ node, depth }) => `${depth} ${node.name}`);
}

test('orders nodes depth first', () => {
  const upstairs = buildExtender(gateway, { name: 'Upstairs' });
  const garage = buildExtender(gateway, { name: 'Garage' });
  const attic = buildExtender(upstairs, { name: 'Attic' });

  expect(getOutline([attic, upstairs, garage, gateway])).toEqual([
    '0 Gateway',
    '1 Upstairs',
    '2 Attic',
    '1 Garage',
  ]);
});

test('attaches an extender with an unknown parent to the gateway', () => {
  expect(getOutline([gateway, buildExtender(buildGateway())])).toEqual(['0 Gateway', '1 Upstairs']);
});

test('lists each extender of a parent cycle once', () => {
  const first = buildExtender(gateway, { name: 'First' });
  const second = buildExtender(first, { name: 'Second' });

  expect(getOutline([gateway, { ...first, parentId: second.id }, second])).toEqual([
    '0 Gateway',
    '1 First',
    '2 Second',
  ]);
});
