import type { Quantity } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FigureRow, Icon, Row, Text, type LabelledFigure } from '@/components/common';
import { useAccount, useProfile } from '@/hooks';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { defineStyles, RADIUS } from '@/theme';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const profile = useProfile();
  const { email } = useAccount().session.account;

  function buildFigure(label: string, quantity: Quantity, value: number | null): LabelledFigure {
    if (value === null) return { label, value: '–', tone: 'muted' };
    return { label, ...units.formatParts(quantity, value, 0) };
  }

  const summary = joinFacts(
    profile.experience && t(`common.experience.${profile.experience}`),
    profile.weeklyHours !== null && t('you.weeklyHours', { hours: profile.weeklyHours }),
  );

  return (
    <Card onPress={onPress} accessibilityHint={t('you.editProfile')}>
      <Row gap="md">
        <Column aria-hidden align="center" justify="center" style={styles.avatar}>
          <Text variant="section" tone="onBrand">
            {email.charAt(0).toUpperCase()}
          </Text>
        </Column>
        <Column fill>
          <Text variant="section" weight={700} numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="caption" tone="secondary">
            {summary || t('you.completeProfile')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      <FigureRow
        variant="strong"
        figures={[
          buildFigure(t('you.threshold'), 'pace', profile.thresholdPaceSecPerKm),
          buildFigure(t('profile.fields.heartRate'), 'heartRate', profile.thresholdHr),
          buildFigure(t('you.ftp'), 'power', profile.ftpW),
          buildFigure(t('profile.fields.weight'), 'weight', profile.weightKg),
        ]}
      />
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  avatar: { width: 44, height: 44, borderRadius: RADIUS.round, backgroundColor: colors.brand },
}));
