import { usePreventRemove } from '@react-navigation/native';
import { buildDrawnCourse, MAX_DRAWN_POINT_COUNT } from '@taperline/domain/courses';
import type { CourseCandidate } from '@taperline/domain/pacing';
import type { Position } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Figure,
  IconButton,
  Row,
  Screen,
  ScreenBody,
  Text,
  TitleBar,
} from '@/components/common';
import { confirmDiscard } from '@/components/forms';
import { MapView, type MapMarker } from '@/device';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { presentToast } from '@/stores/toasts';
import { PointActions } from './PointActions';
import type { Drawing } from './useDrawing';

interface CourseDrawingProps {
  drawing: Drawing;
  subtitle: string;
  initialCenter?: Position;
  onReview: (candidate: CourseCandidate) => void;
  onCancel: () => void;
}

export function CourseDrawing({
  drawing,
  subtitle,
  initialCenter,
  onReview,
  onCancel,
}: CourseDrawingProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const { points } = drawing;
  const lastIndex = points.length - 1;
  const selectedIndex = Math.min(pressedIndex ?? lastIndex, lastIndex);
  const course = buildDrawnCourse(points);
  const markers = points.map((point, index): MapMarker => ({
    id: String(index),
    variant: 'vertex',
    position: point,
    isSelected: index === selectedIndex,
    accessibilityLabel: joinFacts(
      t('courses.drawing.point', { number: index + 1 }),
      units.formatQuantity('elevation', point.eleM ?? 0),
    ),
  }));
  usePreventRemove(true, requestCancel);

  async function requestCancel(): Promise<void> {
    if (drawing.hasChanges && !(await confirmDiscard())) return;
    drawing.discardChanges();
    onCancel();
  }

  function addPoint(position: Position): void {
    if (points.length >= MAX_DRAWN_POINT_COUNT) {
      presentToast({
        tone: 'error',
        message: t('courses.drawing.full', { count: MAX_DRAWN_POINT_COUNT }),
      });
      return;
    }
    drawing.setPoints([...points, position]);
    setPressedIndex(null);
  }

  function movePoint(pointIndex: number, position: Position): void {
    drawing.updatePoint(pointIndex, position);
    setPressedIndex(pointIndex);
    setIsMoving(false);
  }

  const addHintKey = points.length === 0 ? 'courses.drawing.startHint' : 'courses.drawing.addHint';
  const footer = (
    <>
      <Row gap="sm" justify="space-between">
        <Figure
          variant="headline"
          aria-live="polite"
          {...units.formatParts('distance', course?.totalKm ?? 0, 2)}
        />
        <Text variant="label">{markers[selectedIndex]?.accessibilityLabel}</Text>
      </Row>
      <Text variant="caption" tone="secondary">
        {t(isMoving ? 'courses.drawing.moveHint' : addHintKey)}
      </Text>
      <PointActions
        drawing={drawing}
        pointIndex={selectedIndex}
        isMoving={isMoving}
        onToggleMove={() => setIsMoving(!isMoving)}
      />
      <Button
        label={t('courses.drawing.review')}
        disabled={!course}
        onPress={() => course && onReview({ ...course, source: 'drawn', credit: null })}
      />
    </>
  );
  return (
    <Screen>
      <TitleBar title={t('courses.drawing.title')} subtitle={subtitle} onBack={requestCancel}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.actions.undo')}
          disabled={!drawing.hasChanges || isMoving}
          onPress={drawing.undoChange}
        />
      </TitleBar>
      <ScreenBody isScrollable={false} footer={footer}>
        <MapView
          isInteractive
          accessibilityLabel={t('courses.drawing.map')}
          routes={[{ points }]}
          markers={markers}
          initialCenter={initialCenter}
          onPress={isMoving ? (position) => movePoint(selectedIndex, position) : addPoint}
          onMarkerPress={(markerId) => setPressedIndex(Number(markerId))}
          onMarkerDragEnd={(markerId, position) => movePoint(Number(markerId), position)}
          style={StyleSheet.absoluteFill}
        />
      </ScreenBody>
    </Screen>
  );
}
