import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeLink } from '@/components/devices/device-appearance';
import { Button, ListItemFrame, useListContentStyle, useRefreshControl } from '@/components/ui';
import { spacing } from '@/design-system';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useNow } from '@/hooks/use-now';
import type { DeviceResponse, NodeResponse } from '@/lib/api/generated/models';
import { prioritizeDevices } from '@/lib/device-filters';
import { isPausedAt } from '@/lib/pause-boundary';
import { formatCount } from '@/lib/text/format-quantity';
import { buildNodeTree } from '@/lib/topology/node-tree';
import { buildTopologyItems, type TopologyItem } from '@/lib/topology/topology-items';

import { DeviceTile } from './device-tile';
import { NodeCardHeader } from './node-card-header';
import { CARD_GAP, TopologyRails } from './topology-rails';

const MAX_INDENT = 24;
// A deep mesh shares this width among its levels, so that the cards stay wide.
const MAX_TOTAL_INDENT = 60;
const MIN_TILE_WIDTH = 72;
const MAX_COLUMN_COUNT = 4;

interface TopologyListProps {
  nodes: readonly NodeResponse[];
  devices: readonly DeviceResponse[];
  isLive: boolean;
  header: ReactElement;
}

export function TopologyList({ nodes, devices, isLive, header }: TopologyListProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(useRefreshLocation());
  const thisPhoneId = useThisPhoneId();
  const now = useNow();
  const [expandedNodeIds, setExpandedNodeIds] = useState<string[]>([]);

  const entries = buildNodeTree(nodes);
  const maxDepth = Math.max(0, ...entries.map((entry) => entry.depth));
  const indent = Math.min(MAX_INDENT, MAX_TOTAL_INDENT / maxDepth);
  const narrowestGridWidth = width - 2 * (spacing.xl + spacing.sm) - maxDepth * indent;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(1, Math.floor(narrowestGridWidth / (MIN_TILE_WIDTH * fontScale))),
  );
  const items = buildTopologyItems(entries, prioritizeDevices(devices, thisPhoneId), {
    columnCount,
    expandedNodeIds,
  });
  const openDevice = (deviceId: string): void => navigation.navigate('DeviceDetail', { deviceId });

  function toggleNode(nodeId: string): void {
    setExpandedNodeIds((ids) =>
      ids.includes(nodeId) ? ids.filter((id) => id !== nodeId) : [...ids, nodeId],
    );
  }

  function renderContent(item: TopologyItem): ReactElement {
    switch (item.kind) {
      case 'header':
        return <NodeCardHeader entry={item.entry} isLive={isLive} />;
      case 'devices':
        return (
          <View style={styles.tiles}>
            {item.devices.map((device) => (
              <View key={device.id} style={{ width: `${100 / columnCount}%` }}>
                <DeviceTile
                  deviceId={device.id}
                  name={device.id === thisPhoneId ? 'This phone' : device.name}
                  type={device.type}
                  link={describeLink(device)}
                  signalQuality={isLive ? device.signalQuality : null}
                  isPaused={isPausedAt(device.pauseState, now)}
                  onOpen={openDevice}
                />
              </View>
            ))}
          </View>
        );
      case 'toggle':
        return (
          <Button
            variant="text"
            size="small"
            icon={item.isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              item.isExpanded ? 'Show fewer' : `Show all ${formatCount(item.deviceCount, 'device')}`
            }
            onPress={() => toggleNode(item.entry.node.id)}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => (
        <View
          style={{
            paddingLeft: item.entry.depth * indent,
            paddingTop: item.kind === 'header' && index > 0 ? CARD_GAP : 0,
          }}
        >
          <TopologyRails item={item} indent={indent} isLive={isLive} />
          <ListItemFrame
            isFirst={item.kind === 'header'}
            isLast={item.isLast}
            hasSeparator={item.kind === 'toggle'}
          >
            {renderContent(item)}
          </ListItemFrame>
        </View>
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
