import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  describeNodeStatus,
  getNodeTone,
  MESH_STATUSES,
  NODE_ROLES,
} from '@/components/topology/node-appearance';
import { Text } from '@/components/ui';
import { type Tone, useTheme } from '@/design-system';
import type { MeshStatus } from '@/hooks/equipment/use-mesh-status';
import type { NodeResponse } from '@/lib/api/generated/models';
import { formatCount, joinDetails } from '@/lib/text/format-quantity';
import { layOutMiniTopology } from '@/lib/topology/mini-topology-layout';
import { buildNodeTree } from '@/lib/topology/node-tree';

import { TopologyLink } from './topology-link';
import { TopologyNode } from './topology-node';

const FLOW_CYCLE_MS = 600;

interface MiniTopologyProps {
  nodes: readonly NodeResponse[];
  status: MeshStatus;
}

function useFlowProgress(isFlowing: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFlowing || !isFocused || isMotionReduced) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: FLOW_CYCLE_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [isFlowing, isFocused, isMotionReduced, progress]);
  return progress;
}

function summarizeExtenders(nodes: readonly NodeResponse[], isStatusKnown: boolean): string {
  const extenders = nodes.filter((node) => node.role === 'extender');
  const offlineCount = extenders.filter((node) => !node.online).length;
  const weakCount = extenders.filter((node) => node.online && node.linkQuality === 'weak').length;
  return joinDetails(
    formatCount(extenders.length, 'extender'),
    isStatusKnown && weakCount > 0 && formatCount(weakCount, 'weak link'),
    isStatusKnown && offlineCount > 0 && `${offlineCount} offline`,
  );
}

function getLabelSuffix(node: NodeResponse, hasOwnLine: boolean): string {
  if (!node.online) return 'offline';
  if (node.linkQuality === 'weak') return hasOwnLine ? 'weak link' : 'weak';
  return hasOwnLine ? formatCount(node.deviceCount, 'device') : String(node.deviceCount);
}

export function MiniTopology({ nodes, status }: MiniTopologyProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const flowProgress = useFlowProgress(status === 'live');

  const entries = buildNodeTree(nodes);
  const { height, internet, positions, labelWidth, isCompact, hasStackedLabels } =
    layOutMiniTopology(entries, width);
  const { tone: internetTone, icon: internetIcon } = MESH_STATUSES[status];
  const getTone = (node: NodeResponse): Tone =>
    status === 'live' ? getNodeTone(node) : 'textMuted';
  const summary = entries
    .map(({ node }) =>
      status === 'offline' ? node.name : `${node.name}: ${describeNodeStatus(node)}`,
    )
    .join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        {width > 0 && (
          <>
            <Svg width={width} height={height}>
              {entries.map(({ node, parent }) => {
                const from = parent ? positions.get(parent.node.id) : internet;
                const to = positions.get(node.id);
                return (
                  from &&
                  to && (
                    <TopologyLink
                      key={node.id}
                      from={from}
                      to={to}
                      color={colors[parent ? getTone(node) : internetTone]}
                      isWired={parent ? node.isWired && node.online : status !== 'offline'}
                      isCurved={!isCompact}
                      flowProgress={node.online ? flowProgress : undefined}
                    />
                  )
                );
              })}
            </Svg>
            <TopologyNode
              position={internet}
              icon={internetIcon}
              tone={internetTone}
              label={{ name: 'Internet', width: labelWidth }}
            />
            {entries.map(({ node, parent }) => {
              const position = positions.get(node.id);
              const label = {
                name: node.name,
                suffix: status === 'offline' ? undefined : getLabelSuffix(node, hasStackedLabels),
                width: labelWidth,
                isStacked: hasStackedLabels,
              };
              return (
                <Fragment key={node.id}>
                  {position && (
                    <TopologyNode
                      position={position}
                      icon={NODE_ROLES[node.role].icon}
                      tone={getTone(node)}
                      label={isCompact && parent ? undefined : label}
                    />
                  )}
                </Fragment>
              );
            })}
          </>
        )}
      </View>
      {isCompact && (
        <Text variant="caption" color="textMuted" align="center">
          {summarizeExtenders(nodes, status !== 'offline')}
        </Text>
      )}
    </View>
  );
}
