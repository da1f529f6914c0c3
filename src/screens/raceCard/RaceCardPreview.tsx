import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { Button, Notice, ScreenBody, SegmentedControl, useAsyncAction } from '@/components/common';
import { CaptureView, useImageSharer } from '@/components/sharing';
import { ThemeContext, THEMES } from '@/theme';
import { CARD_LAYOUT_NAMES, CARD_LAYOUTS, type CardLayoutName } from './layouts';
import { RaceCardPage, type RaceCardContent } from './RaceCardPage';

export function RaceCardPreview({
  onAddFuel,
  ...content
}: RaceCardContent & { onAddFuel: () => void }): ReactNode {
  const { t } = useTranslation();
  const [layoutName, setLayoutName] = useState<CardLayoutName>('crew');
  const cardRef = useRef<View>(null);
  const shareImage = useImageSharer();
  const [shareCard, isSharing] = useAsyncAction(() => shareImage(cardRef, t('raceCard.fileName')));
  const layout = CARD_LAYOUTS[layoutName];

  return (
    <ScreenBody
      footer={
        <Button
          isLarge
          icon="share-outline"
          label={t('raceCard.share')}
          isBusy={isSharing}
          onPress={() => shareCard()}
        />
      }
    >
      <SegmentedControl
        label={t('raceCard.layout')}
        options={CARD_LAYOUT_NAMES.map((value) => ({
          value,
          label: t(`raceCard.layouts.${value}`),
        }))}
        value={layoutName}
        onChange={setLayoutName}
      />
      {!content.fuelPlan && (
        <Notice
          message={t('raceCard.needsFuel')}
          action={{ label: t('raceCard.addFuel'), onPress: onAddFuel }}
        />
      )}
      {/* The card is printed or read in sunlight, so it is light in both themes. */}
      <ThemeContext value={THEMES.light}>
        <CaptureView ref={cardRef} style={[styles.card, { maxWidth: layout.maxWidth }]}>
          <RaceCardPage {...content} layout={layout} />
        </CaptureView>
      </ThemeContext>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'center', width: '100%' } });
