import { getActivityDate, type IntervalBreakdown, type Samples } from '@taperline/domain/analysis';
import type { Activity } from '@taperline/domain/records';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button, Column, Logo, Row, Sheet, Text, useAsyncAction } from '@/components/common';
import { CaptureView, useImageSharer } from '@/components/sharing';
import { defineStyles, SPACE } from '@/theme';
import { ActivityTotals } from './ActivityTotals';
import { ChartsCard } from './charts/ChartsSection';

interface ActivityShareSheetProps {
  title: string;
  subtitle: string;
  activity: Activity;
  samples: Samples | null;
  breakdown: IntervalBreakdown | null;
  onClose: () => void;
}

/** Previews the image of an activity, and shares it. */
export function ActivityShareSheet({
  title,
  subtitle,
  activity,
  samples,
  breakdown,
  onClose,
}: ActivityShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const imageRef = useRef<View>(null);
  const shareImage = useImageSharer();
  const [shareActivity, isSharing] = useAsyncAction(() =>
    shareImage(imageRef, `${activity.sport}-${getActivityDate(activity)}`),
  );

  return (
    <Sheet
      title={t('activities.share.title')}
      onClose={onClose}
      footer={
        <Button
          isLarge
          icon="share-outline"
          label={t('activities.share.confirm')}
          isBusy={isSharing}
          onPress={() => shareActivity()}
        />
      }
    >
      <CaptureView ref={imageRef} style={styles.image}>
        <Row gap="md">
          <Column fill>
            <Text variant="section" weight={700} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          </Column>
          <Logo width={36} />
        </Row>
        <ActivityTotals activity={activity} />
        {samples && <ChartsCard samples={samples} sport={activity.sport} breakdown={breakdown} />}
      </CaptureView>
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  // The margin cancels the sheet's padding, so that the image has the width of the screen.
  image: {
    gap: SPACE.md,
    padding: SPACE.gutter,
    marginHorizontal: -SPACE.gutter,
    backgroundColor: colors.page,
  },
}));
