import { assertGpxSize, CourseError, type CourseWarning } from '@taperline/domain/courses';
import { areLengthsSimilar, getLegKind, type LegCourse } from '@taperline/domain/races';
import { MAX_NOTE_LENGTH, type RaceLeg } from '@taperline/domain/records';
import { useFormikContext } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePreview } from '@/components/charts';
import { Button, Card, CardHeader, Notice, Row, useAsyncAction } from '@/components/common';
import { TextBox } from '@/components/forms';
import { useDevice } from '@/device';
import { i18n } from '@/i18n';
import { useUnits } from '@/i18n/units';
import { RequestError } from '@/services/http';
import { CheckpointList } from './CheckpointList';
import { uploadGpx } from './editorApi';
import type { RaceValues } from './raceValues';

interface LegCourseCardProps {
  leg: RaceLeg;
  legIndex: number;
  course: LegCourse | undefined;
  onChange: (course: LegCourse | null) => void;
}

function describeUploadError(error: unknown): string {
  const messagesByCode: Record<string, string> = i18n.t('courses.errors', { returnObjects: true });
  const code = error instanceof RequestError || error instanceof CourseError ? error.code : '';
  return messagesByCode[code] ?? i18n.t('admin.course.uploadFailed');
}

function CourseDetails({
  leg,
  course,
  onChange,
}: LegCourseCardProps & { course: LegCourse }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useUnits();
  return (
    <>
      {leg.km > 0 && !areLengthsSimilar(course.totalKm, leg.km) && (
        <Notice
          tone="warning"
          message={t('admin.course.lengthMismatch', {
            course: formatQuantity('distance', course.totalKm),
            leg: formatQuantity('distance', leg.km),
          })}
        />
      )}
      <CheckpointList
        checkpoints={course.checkpoints}
        onChange={(checkpoints) => onChange({ ...course, checkpoints })}
      />
      <TextBox
        multiline
        label={t('admin.course.credit')}
        hint={t('admin.course.creditHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={course.credit ?? ''}
        onChangeText={(credit) => onChange({ ...course, credit: credit || null })}
      />
    </>
  );
}

function LegCourseCard(props: LegCourseCardProps): ReactNode {
  const { leg, legIndex, course, onChange } = props;
  const { t } = useTranslation();
  const filePicker = useDevice('filePicker');
  const [lastUpload, setLastUpload] = useState<{ warnings?: CourseWarning[]; error?: string }>({});

  const [uploadCourse, isUploading] = useAsyncAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;
    try {
      assertGpxSize(file.sizeBytes);
      const { warnings, ...uploadedCourse } = await uploadGpx(file);
      onChange({ ...uploadedCourse, legIndex, credit: null });
      setLastUpload({ warnings });
    } catch (error) {
      setLastUpload({ error: describeUploadError(error) });
    }
  });

  const title = t('admin.course.title', { number: legIndex + 1 });
  return (
    <Card role="group" aria-label={title}>
      <CardHeader title={title} detail={t(`races.legKinds.${getLegKind(leg)}`)} />
      {course && (
        <CoursePreview course={{ ...course, source: 'catalogue' }} warnings={lastUpload.warnings} />
      )}
      {course && <CourseDetails {...props} course={course} />}
      {lastUpload.error ? <Notice tone="error" message={lastUpload.error} /> : null}
      <Row gap="sm">
        <Button
          variant="surface"
          icon="cloud-upload-outline"
          label={t(course ? 'admin.course.replace' : 'admin.course.upload')}
          isBusy={isUploading}
          onPress={() => uploadCourse()}
        />
        {course && (
          <Button
            variant="ghost"
            tone="error"
            label={t('courses.remove.action')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Card>
  );
}

/** A card for each leg, with its GPX upload and the preview of its course. */
export function LegCourses(): ReactNode {
  const { values, setValues } = useFormikContext<RaceValues>();
  // An upload resolves after later edits, so it must read the values at that time.
  const latestValues = useRef(values);
  useEffect(() => {
    latestValues.current = values;
  });

  function replaceCourse(legIndex: number, course: LegCourse | null): void {
    const current = latestValues.current;
    const courses = current.courses
      .filter((other) => other.legIndex !== legIndex)
      .concat(course ?? []);
    const start = legIndex === 0 && current.lat === null ? course?.points[0] : undefined;
    void setValues({ ...current, courses, ...(start && { lat: start.lat, lon: start.lon }) });
  }

  return values.disciplines.map((leg, legIndex) => (
    <LegCourseCard
      key={legIndex}
      leg={leg}
      legIndex={legIndex}
      course={values.courses.find((course) => course.legIndex === legIndex)}
      onChange={(course) => replaceCourse(legIndex, course)}
    />
  ));
}
