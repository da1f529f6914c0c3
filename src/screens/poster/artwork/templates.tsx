import type { ReactNode } from 'react';
import { Column, Row } from '@/components/common';
import { joinFacts } from '@/i18n/races';
import type { PosterContent } from '../posterContent';
import { CONTENT_WIDTH, DESIGN_MARGIN, useCanvas } from './canvas';
import { PosterGraphic, TerrainPanel } from './graphics';
import { PosterEyebrow, PosterFigure, PosterFooter, PosterText, PosterTitle } from './lettering';

interface TemplateProps {
  content: PosterContent;
  /** The height between the vertical insets, in design units. */
  contentHeight: number;
}

/** Fills the poster above its `TerrainPanel`. */
function MainPanel({ align, children }: { align?: 'center'; children: ReactNode }): ReactNode {
  const { scale, verticalInset } = useCanvas();
  const padding = {
    paddingHorizontal: DESIGN_MARGIN * scale,
    paddingTop: verticalInset * scale,
    paddingBottom: 8 * scale,
  };
  return (
    <Column fill align={align} justify="space-between" style={padding}>
      {children}
    </Column>
  );
}

/** The title beside the route, and the figure in the terrain. */
function EmberTemplate({ content, contentHeight }: TemplateProps): ReactNode {
  const { scale, palette } = useCanvas();
  const routeWidth = content.course ? 130 : 0;
  return (
    <>
      <MainPanel>
        <Column style={{ gap: 6 * scale }}>
          <PosterEyebrow text={content.eyebrow} />
          <Row align="flex-start">
            <Column fill style={{ gap: 10 * scale }}>
              <PosterTitle
                text={content.title}
                width={CONTENT_WIDTH - routeWidth}
                height={content.course ? 170 : 96}
                maxSize={44}
              />
              <PosterText size={15} numberOfLines={2}>
                {content.athleteName}
              </PosterText>
            </Column>
            {content.course && (
              <PosterGraphic content={content} width={routeWidth} height={contentHeight - 175} />
            )}
          </Row>
        </Column>
        {!content.course && (
          <PosterGraphic content={content} width={CONTENT_WIDTH} height={contentHeight - 270} />
        )}
      </MainPanel>
      <TerrainPanel course={content.course}>
        <Row style={{ gap: 8 * scale }}>
          <PosterFigure content={content} width={220} maxSize={56} />
          <Column fill>
            <PosterText size={11} align="right" color={palette.accent} numberOfLines={4}>
              {content.facts.join('\n')}
            </PosterText>
          </Column>
        </Row>
        <PosterFooter content={content} color={palette.accent} />
      </TerrainPanel>
    </>
  );
}

/** The figure first, a full-width route, and the title in the terrain. */
function NightTemplate({ content, contentHeight }: TemplateProps): ReactNode {
  return (
    <>
      <MainPanel>
        <Column>
          <PosterEyebrow text={content.eyebrow} />
          <PosterFigure content={content} width={CONTENT_WIDTH} maxSize={68} />
        </Column>
        <PosterGraphic content={content} width={CONTENT_WIDTH} height={contentHeight - 255} />
      </MainPanel>
      <TerrainPanel course={content.course}>
        <Column>
          <PosterTitle text={content.title} width={CONTENT_WIDTH} height={44} maxSize={30} />
          <PosterText size={10} weight={600} lineHeight={1.6} numberOfLines={2}>
            {joinFacts(content.athleteName, ...content.facts)}
          </PosterText>
        </Column>
        <PosterFooter content={content} />
      </TerrainPanel>
    </>
  );
}

/** A centred print: the route above its caption. */
function PaperTemplate({ content, contentHeight }: TemplateProps): ReactNode {
  const { scale, palette } = useCanvas();
  return (
    <>
      <MainPanel align="center">
        <PosterGraphic content={content} width={CONTENT_WIDTH - 40} height={contentHeight - 235} />
        <Column align="center" style={{ gap: 3 * scale }}>
          <PosterEyebrow text={content.eyebrow} color={palette.accent} />
          <PosterTitle
            text={content.title}
            align="center"
            width={CONTENT_WIDTH}
            height={48}
            maxSize={30}
          />
          <PosterFigure content={content} width={CONTENT_WIDTH} maxSize={42} />
          <PosterText size={10} weight={600} align="center" numberOfLines={2}>
            {joinFacts(content.athleteName, ...content.facts)}
          </PosterText>
        </Column>
      </MainPanel>
      <TerrainPanel course={content.course}>
        <PosterFooter content={content} />
      </TerrainPanel>
    </>
  );
}

export const TEMPLATES = { ember: EmberTemplate, night: NightTemplate, paper: PaperTemplate };

export type TemplateName = keyof typeof TEMPLATES;
export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[];
