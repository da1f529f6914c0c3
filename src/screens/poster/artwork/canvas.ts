import type { PosterSize } from '@taperline/domain/records';
import { createContext, useContext } from 'react';
import { POSTER_PALETTES, type PosterPalette } from '@/theme';

/** Templates are laid out in units of 1/360 of the poster's width. */
export const DESIGN_WIDTH = 360;
export const DESIGN_MARGIN = 22;
export const CONTENT_WIDTH = DESIGN_WIDTH - 2 * DESIGN_MARGIN;

/** A story's insets keep its text clear of the controls that social apps draw over it. */
export const DESIGN_FRAMES: Record<PosterSize, { height: number; verticalInset: number }> = {
  feed: { height: 450, verticalInset: DESIGN_MARGIN },
  story: { height: 640, verticalInset: 72 },
};

export interface Canvas {
  /** Layout pixels per design unit. */
  scale: number;
  verticalInset: number;
  palette: PosterPalette;
}

export const CanvasContext = createContext<Canvas>({
  scale: 1,
  verticalInset: 0,
  palette: POSTER_PALETTES.ember,
});

export function useCanvas(): Canvas {
  return useContext(CanvasContext);
}
