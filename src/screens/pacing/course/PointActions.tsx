import { hasPartialElevations, interpolateElevations } from '@taperline/domain/courses';
import { elevationField } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Chip, Row } from '@/components/common';
import { FormSheet, QuantityField, useForm } from '@/components/forms';
import { SPACE } from '@/theme';
import type { Drawing } from './useDrawing';

const elevationSchema = yup.object({ eleM: elevationField.nullable() });

interface PointProps {
  drawing: Drawing;
  pointIndex: number;
}

function ElevationSheet({
  drawing,
  pointIndex,
  onClose,
}: PointProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: elevationSchema,
    initialValues: { eleM: drawing.points[pointIndex]?.eleM ?? null },
    onSubmit: (values) => {
      drawing.updatePoint(pointIndex, values);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('courses.drawing.point', { number: pointIndex + 1 })}
      form={form}
      onClose={onClose}
    >
      <QuantityField
        autoFocus
        name="eleM"
        quantity="elevation"
        label={t('courses.drawing.elevation')}
        hint={t('courses.drawing.elevationHint')}
        onSubmitEditing={form.requestSubmit}
      />
    </FormSheet>
  );
}

/** The actions on the selected point. They are disabled while the drawing is empty. */
export function PointActions({
  drawing,
  pointIndex,
  isMoving,
  onToggleMove,
}: PointProps & { isMoving: boolean; onToggleMove: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const { points, setPoints } = drawing;
  const isEmpty = points.length === 0;
  return (
    <Row wrap style={{ columnGap: SPACE.xs }}>
      <Chip
        icon="trending-up"
        label={t('courses.drawing.elevation')}
        disabled={isEmpty}
        onPress={() => setIsTyping(true)}
      />
      <Chip
        icon="move"
        label={t('courses.drawing.move')}
        disabled={isEmpty}
        isSelected={isMoving}
        onPress={onToggleMove}
      />
      <Chip
        icon="trash-outline"
        label={t('common.actions.delete')}
        disabled={isEmpty || isMoving}
        onPress={() => setPoints(points.filter((_, index) => index !== pointIndex))}
      />
      {hasPartialElevations(points) && (
        <Chip
          label={t('courses.drawing.interpolate')}
          onPress={() => setPoints(interpolateElevations(points))}
        />
      )}
      {isTyping && (
        <ElevationSheet
          drawing={drawing}
          pointIndex={pointIndex}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}
