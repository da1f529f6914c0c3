import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { SeasonIllustration } from '@/components/charts';
import { Card, Column, Figure, Row, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { defineStyles, RADIUS, SPACE, useTheme } from '@/theme';

const ILLUSTRATION_WIDTH = 100;
const ELEVATION_PATH =
  'M1 2L4 11L9 15L13 22L17 20L22 30L30 32L36 29L42 32L49 30L56 31L60 38L65 35L70 36L77 27L82 31L87 40L93 44L99 45';
const GEL_OFFSETS = [0, 18, 36, 54, 72, 90];
const CAFFEINE_GEL_OFFSET = 72;
const DRINK_OFFSETS = [4, 17, 30, 43, 56, 69, 82, 95];

function PlanIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={ILLUSTRATION_WIDTH} height={56}>
      <SeasonIllustration width={ILLUSTRATION_WIDTH} height={56} phaseColors={colors.phases} />
    </Svg>
  );
}

function PacingIllustration(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column>
      <Svg width={ILLUSTRATION_WIDTH} height={48}>
        <Path d={`${ELEVATION_PATH}V48H1Z`} fill={colors.brandStroke} fillOpacity={0.19} />
        <Path
          d={ELEVATION_PATH}
          fill="none"
          stroke={colors.brandStroke}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <Figure
        variant="strong"
        value={t('subscription.illustrations.finishTime')}
        maxFontSizeMultiplier={1}
        style={styles.finishTime}
      />
    </Column>
  );
}

function NutritionIllustration(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Figure
        variant="strong"
        value={t('subscription.illustrations.carbRate')}
        unit={t('subscription.illustrations.carbUnit')}
        maxFontSizeMultiplier={1}
      />
      <Svg width={ILLUSTRATION_WIDTH} height={33}>
        {GEL_OFFSETS.map((x) => (
          <Rect
            key={x}
            x={x}
            width={8}
            height={16}
            rx={3}
            fill={x === CAFFEINE_GEL_OFFSET ? colors.sports.bike : colors.brandStroke}
          />
        ))}
        {DRINK_OFFSETS.map((x) => (
          <Circle key={x} cx={x} cy={28} r={4} fill={colors.sports.swim} />
        ))}
      </Svg>
    </Column>
  );
}

function FeatureCard({
  title,
  description,
  children,
}: {
  title: string;
  description: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column aria-hidden justify="center" style={styles.illustration}>
          {children}
        </Column>
        <Column fill gap="xs">
          <Text variant="section" weight={700}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ProFeatureList(): ReactNode {
  const { t } = useTranslation();
  const { system } = useUnits();
  return (
    <>
      <FeatureCard
        title={t('subscription.plan.title')}
        description={t('subscription.plan.description')}
      >
        <PlanIllustration />
      </FeatureCard>
      <FeatureCard
        title={t('subscription.pacing.title')}
        description={t(`subscription.pacing.${system}`)}
      >
        <PacingIllustration />
      </FeatureCard>
      <FeatureCard
        title={t('subscription.nutrition.title')}
        description={t('subscription.nutrition.description')}
      >
        <NutritionIllustration />
      </FeatureCard>
      <Text variant="caption" tone="secondary" align="center">
        {t('subscription.freeFeatures')}
      </Text>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { padding: SPACE.md },
  illustration: {
    height: 84,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.input,
  },
  finishTime: { position: 'absolute', top: -SPACE.sm, right: 0 },
}));
