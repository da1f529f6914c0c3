import type { Position } from '@taperline/domain/records';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { defineStyles, RADIUS, useTheme } from '@/theme';
import { fitProjection } from './projection';
import { useMeasuredWidth } from './useMeasuredWidth';

/** In stroke widths. */
const ROUTE_PADDING = 3;
const ENDPOINT_RADIUS = 1.7;
const ENDPOINT_RING_WIDTH = 0.7;

const POINTS_PER_DP = 2;

interface RouteDrawingProps {
  /** One route for each leg. A route has the theme's route colour unless it names another. */
  routes: readonly { points: readonly Position[]; color?: string }[];
  width: number;
  height: number;
  strokeWidth?: number;
  hasEndpoints?: boolean;
}

/** Keeps about `maxCount` evenly spaced positions, the first and the last among them. */
function samplePositions(positions: readonly Position[], maxCount: number): Position[] {
  const stride = Math.ceil(positions.length / maxCount);
  return positions.filter((_, index) => index % stride === 0 || index === positions.length - 1);
}

export function RouteDrawing({
  routes,
  width,
  height,
  strokeWidth = 3,
  hasEndpoints = true,
}: RouteDrawingProps): ReactNode {
  const { colors } = useTheme();
  const sampledRoutes = routes.map(({ points, color = colors.route }) => ({
    points: samplePositions(points, width * POINTS_PER_DP),
    color,
  }));
  const positions = sampledRoutes.flatMap(({ points }) => points);
  const project = fitProjection(positions, { width, height, padding: ROUTE_PADDING * strokeWidth });

  function renderEndpoint(position: Position | undefined, fill: string | undefined): ReactNode {
    if (!position || !hasEndpoints) return null;
    const [x, y] = project(position);
    return (
      <Circle
        cx={x}
        cy={y}
        r={ENDPOINT_RADIUS * strokeWidth}
        fill={fill}
        stroke={colors.markerRing}
        strokeWidth={ENDPOINT_RING_WIDTH * strokeWidth}
      />
    );
  }

  return (
    <Svg width={width} height={height}>
      {sampledRoutes.map(({ points, color }, index) => (
        <Path
          key={index}
          d={line()(points.map(project)) ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {renderEndpoint(positions[0], sampledRoutes[0]?.color)}
      {renderEndpoint(positions.at(-1), colors.routeFinish)}
    </Svg>
  );
}

/** A course's shape, north up, fitted to its parent's width, with start and finish dots. */
export function RouteOutline({
  label,
  ...drawing
}: Omit<RouteDrawingProps, 'width'> & { label: string }): ReactNode {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: drawing.height }}
      onLayout={onLayout}
    >
      {width > 0 && <RouteDrawing width={width} {...drawing} />}
    </View>
  );
}

/** A decorative square tile with a course's shape, for list rows. */
export function RouteThumbnail({
  points,
  size = 64,
}: {
  points: readonly Position[];
  size?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <RouteDrawing
        routes={[{ points }]}
        width={size}
        height={size}
        strokeWidth={2}
        hasEndpoints={false}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { borderRadius: RADIUS.thumbnail, backgroundColor: colors.input },
}));
