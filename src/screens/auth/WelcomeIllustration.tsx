import { PHASES } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { SEASON_VOLUME_PERCENTS, SeasonIllustration } from '@/components/charts';
import { Column, Row, Text } from '@/components/common';
import { applyOpacity, defineStyles, SPACE, useTheme } from '@/theme';

const BARS_WIDTH = 320;
const BARS_HEIGHT = 240;
const FLAG_WIDTH = 26;
const FLAG_HEIGHT = 76;

function FinishFlag(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={FLAG_WIDTH} height={FLAG_HEIGHT}>
      <G stroke={colors.text} fill="none">
        <Path d="M1.5 1.5V74.5" strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M2 1H24V16H2" />
      </G>
      <Path
        d="M2 1h5.5v5H2zM13 1h5.5v5H13zM7.5 6H13v5H7.5zM18.5 6H24v5h-5.5zM2 11h5.5v5H2zM13 11h5.5v5H13z"
        fill={colors.text}
      />
    </Svg>
  );
}

/** A season of training that builds, tapers and ends at a finish flag. */
export function WelcomeIllustration(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const phaseColors = {
    base: applyOpacity(colors.brand, 0.42),
    build: applyOpacity(colors.brand, 0.68),
    peak: colors.brand,
    taper: applyOpacity(colors.brand, 0.84),
  };
  return (
    <Column aria-hidden gap="sm" justify="flex-end" style={styles.container}>
      <Row align="flex-end" style={styles.chart}>
        <View style={styles.barsFrame}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${BARS_WIDTH} ${BARS_HEIGHT}`}
            preserveAspectRatio="none"
            style={styles.bars}
          >
            <SeasonIllustration width={BARS_WIDTH} height={BARS_HEIGHT} phaseColors={phaseColors} />
          </Svg>
        </View>
        <FinishFlag />
      </Row>
      <Row style={styles.phases}>
        {PHASES.map((phase) => (
          <Column key={phase} gap="xs" style={{ flex: SEASON_VOLUME_PERCENTS[phase].length }}>
            <View style={styles.phaseRule} />
            <Text
              variant="micro"
              weight={600}
              tone="secondary"
              allowFontScaling={false}
              style={styles.phaseName}
            >
              {t(`common.phases.${phase}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { flexGrow: 3 },
  chart: { flexGrow: 1, minHeight: 110, maxHeight: BARS_HEIGHT },
  barsFrame: { flex: 1, alignSelf: 'stretch' },
  bars: { position: 'absolute' },
  phases: { paddingRight: FLAG_WIDTH },
  phaseRule: { height: 1, marginRight: SPACE.xs, backgroundColor: colors.inputBorder },
  phaseName: { width: 44, textTransform: 'uppercase' },
}));
