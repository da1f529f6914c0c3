import { abbreviateCredit } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo, Row, Text, type TextProps } from '@/components/common';
import type { PosterContent } from '../posterContent';
import { useCanvas } from './canvas';
import { fitFontSize, fitLineFontSize, TITLE_LINE_HEIGHT, type TextBounds } from './fitFontSize';

interface PosterTextProps extends Pick<TextProps, 'color' | 'weight' | 'align' | 'numberOfLines'> {
  /** In design units. */
  size: number;
  /** In em. */
  lineHeight?: number;
  /** In em. */
  letterSpacing?: number;
  children: string;
}

/** Text that scales with the poster and ignores the phone's font size. */
export function PosterText({
  size,
  lineHeight = 1.35,
  letterSpacing = 0,
  color,
  ...props
}: PosterTextProps): ReactNode {
  const { scale, palette } = useCanvas();
  const fontSize = size * scale;
  if (props.children === '') return null;
  return (
    <Text
      allowFontScaling={false}
      weight={700}
      color={color ?? palette.text}
      style={{
        fontSize,
        lineHeight: fontSize * lineHeight,
        letterSpacing: fontSize * letterSpacing,
      }}
      {...props}
    />
  );
}

export function PosterEyebrow({ text, color }: { text: string; color?: string }): ReactNode {
  return (
    <PosterText size={10} letterSpacing={0.05} color={color}>
      {text.toLocaleUpperCase()}
    </PosterText>
  );
}

export function PosterTitle({
  text,
  align,
  ...bounds
}: TextBounds & { text: string; align?: 'center' }): ReactNode {
  return (
    <PosterText
      size={fitFontSize(text, bounds)}
      weight={900}
      align={align}
      lineHeight={TITLE_LINE_HEIGHT}
      letterSpacing={-0.03}
    >
      {text}
    </PosterText>
  );
}

interface PosterFigureProps {
  content: PosterContent;
  width: number;
  maxSize: number;
}

const UNIT_SIZE = 14;
const UNIT_CHARACTER_WIDTH = 9;

export function PosterFigure({
  content: { figure, unit = '' },
  width,
  maxSize,
}: PosterFigureProps): ReactNode {
  const { scale, palette } = useCanvas();
  const size = fitLineFontSize(figure, width - unit.length * UNIT_CHARACTER_WIDTH, maxSize);
  return (
    <Row align="baseline" style={{ gap: 5 * scale }}>
      <PosterText
        size={size}
        weight={900}
        color={palette.accent}
        lineHeight={1.15}
        letterSpacing={-0.03}
      >
        {figure}
      </PosterText>
      <PosterText size={UNIT_SIZE} color={palette.accent}>
        {unit}
      </PosterText>
    </Row>
  );
}

/** The app's name, and the credit that the course's licence requires. */
export function PosterFooter({
  content: { course },
  color,
}: {
  content: PosterContent;
  color?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { scale, palette } = useCanvas();
  return (
    <Row justify="space-between">
      <Row style={{ gap: 5 * scale }}>
        <Logo width={22 * scale} color={palette.accent} />
        <PosterText size={13} weight={800} color={color}>
          {t('common.appName')}
        </PosterText>
      </Row>
      <PosterText size={7} weight={400} color={color}>
        {abbreviateCredit(course?.credit ?? '')}
      </PosterText>
    </Row>
  );
}
