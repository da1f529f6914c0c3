import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button, Card, Column, Text, TextButton } from '@/components/common';
import { RACE_FINDER_PARAMS } from '@/navigation/tabParams';
import { SPACE, useTheme } from '@/theme';

const LOOP_COURSE_PATH =
  'M34 92L16 78L22 58L44 54L50 36L72 40L80 22L104 8L122 16L118 34L138 40L160 24L184 30L192 52L172 62' +
  'L178 84L156 100L134 88L126 68L104 62L92 78L98 102L76 114L58 110L52 96Z';

function CourseIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center">
      <Svg width={208} height={122}>
        <Path
          d={LOOP_COURSE_PATH}
          fill="none"
          stroke={colors.route}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        <Circle cx={34} cy={92} r={7} fill={colors.text} stroke={colors.card} strokeWidth={3} />
      </Svg>
    </Column>
  );
}

interface FindRaceCardProps {
  isFirstRace: boolean;
  /** Leaves room for the workouts of an athlete who trains without a race. */
  isCompact: boolean;
}

export function FindRaceCard({ isFirstRace, isCompact }: FindRaceCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card style={styles.card}>
      {!isCompact && <CourseIllustration />}
      <Column gap="xs">
        <Text variant={isCompact ? 'title' : 'headline'} align="center" role="heading">
          {t('home.noRace.title')}
        </Text>
        {!isCompact && (
          <Text tone="secondary" align="center">
            {t('home.noRace.message')}
          </Text>
        )}
      </Column>
      <Column gap="xs">
        <Button
          isLarge={!isCompact}
          icon="search"
          label={t(isFirstRace ? 'home.noRace.findFirst' : 'home.noRace.findNext')}
          onPress={() => navigate('Tabs', RACE_FINDER_PARAMS)}
        />
        <TextButton label={t('home.addCustomRace')} onPress={() => navigate('RaceForm')} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.xs } });
