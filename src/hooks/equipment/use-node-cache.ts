import { useQueryClient } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { getGetDashboardQueryKey } from '@/lib/api/generated/endpoints/dashboard';
import type { DashboardResponse, NodeResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { upsertById } from '@/lib/upsert-by-id';

interface NodeCache {
  storeNode: (node: NodeResponse) => void;
  removeNode: (nodeId: string) => void;
}

/** Applies a confirmed change to the dashboard, from which every screen reads the nodes. */
export function useNodeCache(): NodeCache {
  const queryClient = useQueryClient();
  const locationId = useLocationId();

  function updateNodes(update: (nodes: NodeResponse[]) => NodeResponse[]): void {
    queryClient.setQueryData<DashboardResponse>(
      getGetDashboardQueryKey(locationId),
      (dashboard) => dashboard && { ...dashboard, nodes: update(dashboard.nodes) },
    );
    void invalidateTopics(queryClient, locationId, ['nodes']);
  }

  return {
    storeNode: (node) => updateNodes((nodes) => upsertById(nodes, node)),
    removeNode: (nodeId) => updateNodes((nodes) => nodes.filter(({ id }) => id !== nodeId)),
  };
}
