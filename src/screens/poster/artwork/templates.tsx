import type { ComponentProps, ReactNode } from 'react';
import { Column, Row } from '@/components/common';
import { joinFacts } from '@/i18n/text';
import type { PosterContent } from '../posterContent';
import { CONTENT_WIDTH, DESIGN_MARGIN, useCanvas } from './canvas';
import { isTallRoute, PosterGraphic, TerrainPanel } from './graphics';
import { PosterEyebrow, PosterFigure, PosterFooter, PosterText, PosterTitle } from './lettering';

interface TemplateProps {
  content: PosterContent;
  /** The height between the vertical insets, in design units. */
  contentHeight: number;
}

function formatCaption({ athleteName, facts }: PosterContent): string {
  return [athleteName, joinFacts(...facts)].filter(Boolean).join('\n');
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
    <Column fill align={align} style={padding}>
      {children}
    </Column>
  );
}

/** Takes the free height of its column. */
function CenteredGraphic(props: ComponentProps<typeof PosterGraphic>): ReactNode {
  return (
    <Column fill justify="center">
      <PosterGraphic {...props} />
    </Column>
  );
}

const SIDE_ROUTE_WIDTH = 130;

function EmberHeading({
  content,
  ...bounds
}: {
  content: PosterContent;
  width: number;
  height: number;
}): ReactNode {
  const { scale } = useCanvas();
  return (
    <Column style={{ width: bounds.width * scale, gap: 10 * scale }}>
      <PosterTitle text={content.title} maxSize={44} {...bounds} />
      <PosterText size={15} numberOfLines={2}>
        {content.athleteName}
      </PosterText>
    </Column>
  );
}

/** The title beside a tall route or above any other graphic, and the figure in the terrain. */
function EmberTemplate({ content, contentHeight }: TemplateProps): ReactNode {
  const { scale, palette } = useCanvas();
  const nameHeight = content.athleteName ? 30 : 0;
  return (
    <>
      <MainPanel>
        <Column fill style={{ gap: 6 * scale }}>
          <PosterEyebrow text={content.eyebrow} />
          {content.course && isTallRoute(content.course) ? (
            <Row align="flex-start">
              <EmberHeading
                content={content}
                width={CONTENT_WIDTH - SIDE_ROUTE_WIDTH}
                height={170}
              />
              <PosterGraphic
                content={content}
                width={SIDE_ROUTE_WIDTH}
                height={contentHeight - 175}
              />
            </Row>
          ) : (
            <>
              <EmberHeading content={content} width={CONTENT_WIDTH} height={76} />
              <CenteredGraphic
                content={content}
                width={CONTENT_WIDTH}
                height={contentHeight - 256 - nameHeight}
              />
            </>
          )}
        </Column>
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
        <CenteredGraphic content={content} width={CONTENT_WIDTH} height={contentHeight - 255} />
      </MainPanel>
      <TerrainPanel course={content.course}>
        <Column>
          <PosterTitle text={content.title} width={CONTENT_WIDTH} height={44} maxSize={30} />
          <PosterText size={10} weight={600} lineHeight={1.6} numberOfLines={3}>
            {formatCaption(content)}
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
        <CenteredGraphic
          content={content}
          width={CONTENT_WIDTH - 40}
          height={contentHeight - 235}
        />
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
          <PosterText size={10} weight={600} align="center" numberOfLines={3}>
            {formatCaption(content)}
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
