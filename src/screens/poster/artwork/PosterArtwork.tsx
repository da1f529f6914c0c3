import type { PosterSize } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { POSTER_PALETTES } from '@/theme';
import type { PosterContent } from '../posterContent';
import { CanvasContext, DESIGN_FRAMES, DESIGN_WIDTH } from './canvas';
import { TEMPLATES, type TemplateName } from './templates';

export interface PosterDesign {
  content: PosterContent;
  template: TemplateName;
  size: PosterSize;
}

/** Draws a poster `width` layout pixels wide. */
export function PosterArtwork({
  content,
  template,
  size,
  width,
}: PosterDesign & { width: number }): ReactNode {
  const { height, verticalInset } = DESIGN_FRAMES[size];
  const scale = width / DESIGN_WIDTH;
  const palette = POSTER_PALETTES[template];
  const Template = TEMPLATES[template];
  return (
    <View
      aria-hidden
      style={{
        width,
        height: height * scale,
        overflow: 'hidden',
        backgroundColor: palette.background,
      }}
    >
      <CanvasContext value={{ scale, verticalInset, palette }}>
        <Template content={content} contentHeight={height - 2 * verticalInset} />
      </CanvasContext>
    </View>
  );
}
