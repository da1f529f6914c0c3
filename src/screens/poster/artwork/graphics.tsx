import { downsamplePoints, measurePoints } from '@taperline/domain/courses';
import type { Course } from '@taperline/domain/records';
import { extent } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fitProjection, RouteDrawing } from '@/components/charts';
import { Row, SportIcon } from '@/components/common';
import type { PosterContent } from '../posterContent';
import { DESIGN_MARGIN, DESIGN_WIDTH, useCanvas } from './canvas';

const TERRAIN_POINT_COUNT = 400;
/** A smaller elevation range is drawn lower, so that a flat course looks flat. */
const FULL_HEIGHT_RANGE_M = 80;
/** With training in fewer weeks, the bar chart would be nearly empty. */
const MIN_CHARTED_WEEK_COUNT = 4;

interface Size {
  width: number;
  height: number;
}

function WeeklyBars({
  weeklySec,
  width,
  height,
}: Size & Pick<PosterContent, 'weeklySec'>): ReactNode {
  const { palette } = useCanvas();
  const xScale = scaleBand(weeklySec.keys(), [0, width]).paddingInner(0.3);
  const barWidth = xScale.bandwidth();
  const heightScale = scaleLinear([0, Math.max(...weeklySec)], [barWidth, height]);
  return (
    <Svg width={width} height={height}>
      {weeklySec.map(heightScale).map((barHeight, index) => (
        <Rect
          key={index}
          x={xScale(index)}
          y={height - barHeight}
          width={barWidth}
          height={barHeight}
          rx={barWidth / 2}
          fill={palette.route}
          opacity={0.3 + (0.7 * (index + 1)) / weeklySec.length}
        />
      ))}
    </Svg>
  );
}

function SportIcons({ sports, width, height }: Size & Pick<PosterContent, 'sports'>): ReactNode {
  const { palette } = useCanvas();
  const iconSize = 0.85 * Math.min(height, width / sports.length);
  return (
    <Row justify="space-evenly" style={{ width, height }}>
      {sports.map((sport) => (
        <SportIcon key={sport} sport={sport} size={iconSize} color={palette.route} />
      ))}
    </Row>
  );
}

export function isTallRoute({ points }: Course): boolean {
  const projectedPoints = points.map(fitProjection(points, { width: 1, height: 1, padding: 0 }));
  const [left = 0, right = 0] = extent(projectedPoints, ([x]) => x);
  const [top = 0, bottom = 0] = extent(projectedPoints, ([, y]) => y);
  return bottom - top > right - left;
}

/** The route, else the recent training weeks, else the sports. The size is in design units. */
export function PosterGraphic({
  content: { course, weeklySec, sports },
  width,
  height,
}: Size & { content: PosterContent }): ReactNode {
  const { scale, palette } = useCanvas();
  const size = { width: width * scale, height: height * scale };
  if (course)
    return (
      <RouteDrawing
        routes={[{ points: course.points, color: palette.route }]}
        strokeWidth={3 * scale}
        {...size}
      />
    );
  const trainedWeekCount = weeklySec.filter((durationSec) => durationSec > 0).length;
  if (trainedWeekCount >= MIN_CHARTED_WEEK_COUNT || sports.length === 0)
    return <WeeklyBars weeklySec={weeklySec} {...size} />;
  return <SportIcons sports={sports} {...size} />;
}

function buildTerrainPath(course: Course, { width, height }: Size): string {
  const points = downsamplePoints(measurePoints(course.points), TERRAIN_POINT_COUNT);
  const [lowestM = 0, highestM = 0] = extent(points, (point) => point.eleM);
  const xScale = scaleLinear([0, points.at(-1)?.km ?? 0], [0, width]);
  const yScale = scaleLinear(
    [lowestM, Math.max(highestM, lowestM + FULL_HEIGHT_RANGE_M)],
    [height, 0],
  );
  return area().y0(height)(points.map((point) => [xScale(point.km), yScale(point.eleM)])) ?? '';
}

const TERRAIN_HEIGHT = 40;

/** The poster's bottom panel, whose top edge is the course's elevation profile. */
export function TerrainPanel({
  course,
  children,
}: {
  course: Course | null;
  children: ReactNode;
}): ReactNode {
  const { scale, palette, verticalInset } = useCanvas();
  const size = { width: DESIGN_WIDTH * scale, height: TERRAIN_HEIGHT * scale };
  return (
    <View>
      {course && (
        // The overlap hides the seam that antialiasing leaves between the two shapes.
        <View style={{ marginBottom: -1 }}>
          <Svg {...size}>
            <Path d={buildTerrainPath(course, size)} fill={palette.terrain} />
          </Svg>
        </View>
      )}
      <View
        style={{
          gap: 8 * scale,
          paddingTop: 12 * scale,
          paddingHorizontal: DESIGN_MARGIN * scale,
          paddingBottom: verticalInset * scale,
          backgroundColor: palette.terrain,
        }}
      >
        {children}
      </View>
    </View>
  );
}
