import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design-system';
import type { Dwelling, NodePlacement, Shape } from '@/lib/api/generated/models';

import { Illustration } from './illustration';
import { SignalRings } from './signal-rings';

const SKETCH_HEIGHT = 150;
const GROUND_Y = 144;
const MAX_WALL_HEIGHT = 112;
const MAX_FLOOR_HEIGHT = 52;
const HOME_WIDTHS: Record<Shape, number> = { square: 124, rectangle: 204 };
const NEIGHBOR_WIDTH = 46;
const WINDOW_SPACING = 40;

interface Outline {
  halfWidth: number;
  top: number;
}

function getRoofPath(dwelling: Dwelling, { halfWidth, top }: Outline): string {
  const paths: Record<Dwelling, string> = {
    house: `M${-halfWidth - 10} ${top}L0 ${Math.max(top - 46, 3)}L${halfWidth + 10} ${top}z`,
    townhouse: `M${-halfWidth} ${top}l14 -22H${halfWidth - 14}l14 22z`,
    apartment: `M${-halfWidth - 4} ${top}v-6H${halfWidth + 4}v6z`,
  };
  return paths[dwelling];
}

/** The adjoining homes: one on each side of a townhouse, and the building around an apartment. */
function getNeighborsPath(dwelling: Dwelling, { halfWidth, top }: Outline): string {
  const edge = halfWidth + NEIGHBOR_WIDTH;
  const paths: Record<Dwelling, string> = {
    house: '',
    townhouse: [-1, 1]
      .map(
        (side) =>
          `M${side * halfWidth} ${top}l${side * 14} -22H${side * edge}V${GROUND_Y}M${side * halfWidth} ${top}H${side * edge}`,
      )
      .join(''),
    apartment:
      `M${-edge} ${GROUND_Y}V${top - 28}H${edge}V${GROUND_Y}M${-edge} ${top}H${edge}` +
      `M${-halfWidth} ${top}v-28M${halfWidth} ${top}v-28`,
  };
  return paths[dwelling];
}

interface HomeSketchProps {
  dwelling: Dwelling;
  shape: Shape;
  floors: number;
  placements: readonly NodePlacement[];
  description: string;
}

/** A cross-section of the home with the advised position of each node. */
export function HomeSketch({
  dwelling,
  shape,
  floors,
  placements,
  description,
}: HomeSketchProps): ReactElement {
  const { colors } = useTheme();
  const width = HOME_WIDTHS[shape];
  const floorHeight = Math.min(MAX_FLOOR_HEIGHT, MAX_WALL_HEIGHT / floors);
  const outline = { halfWidth: width / 2, top: GROUND_Y - floors * floorHeight };
  const floorTops = Array.from({ length: floors }, (_, index) => outline.top + index * floorHeight);
  const windowCount = Math.floor(width / WINDOW_SPACING);
  const windowCenters = Array.from(
    { length: windowCount },
    (_, index) => ((index + 0.5) / windowCount - 0.5) * width,
  );

  return (
    <Illustration
      description={description}
      viewBox={`-160 0 320 ${SKETCH_HEIGHT}`}
      height={SKETCH_HEIGHT}
    >
      <G stroke={colors.textMuted} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={`${getNeighborsPath(dwelling, outline)}M-156 ${GROUND_Y}H156`}
          fill="none"
          opacity={0.3}
        />
        <Path d={getRoofPath(dwelling, outline)} fill={colors.surfaceRaised} />
        {floorTops.map((top) => (
          <G key={top}>
            <Rect x={-outline.halfWidth} y={top} width={width} height={floorHeight} fill="none" />
            {windowCenters.map((x) => (
              <Line
                key={x}
                x1={x}
                x2={x}
                y1={top + floorHeight * 0.3}
                y2={top + floorHeight * 0.65}
                stroke={colors.surfaceRaised}
                strokeWidth={14}
                strokeLinecap="butt"
              />
            ))}
          </G>
        ))}
      </G>
      {placements.map((placement) => {
        const x = (placement.x - 0.5) * width;
        const y = GROUND_Y - (placement.floor - 0.5) * floorHeight;
        const isGateway = placement.role === 'gateway';
        const tone = isGateway ? 'primary' : 'info';
        return (
          <G key={`${placement.floor}-${placement.x}`}>
            <SignalRings x={x} y={y} radii={[14, 25]} tone={tone} />
            {isGateway ? (
              <Rect x={x - 5.5} y={y - 9} width={11} height={18} rx={4} fill={colors[tone]} />
            ) : (
              <Circle cx={x} cy={y} r={6} fill={colors[tone]} />
            )}
          </G>
        );
      })}
    </Illustration>
  );
}
