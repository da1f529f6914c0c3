import type { ScaleLinear } from 'd3-scale';
import { createContext, useContext } from 'react';

/** The scales from data values to dp, the chart's width and the edges of its plot area in dp. */
export interface ChartScales {
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  width: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const ChartScalesContext = createContext<ChartScales | null>(null);

export function useChartScales(): ChartScales {
  const scales = useContext(ChartScalesContext);
  if (!scales) throw new Error('useChartScales requires a ChartFrame ancestor');
  return scales;
}
