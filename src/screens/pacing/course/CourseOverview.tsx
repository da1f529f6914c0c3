import { useNavigation } from '@react-navigation/native';
import {
  createCandidate,
  findCatalogueCourse,
  type CourseCandidate,
  type CourseLeg,
} from '@taperline/domain/pacing';
import { deriveRecordId, type PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePreview } from '@/components/charts';
import {
  Button,
  Card,
  ListRow,
  Notice,
  ProgressBar,
  RowGroup,
  Screen,
  ScreenBody,
  StatusMessage,
  Text,
  TitleBar,
  useAsyncAction,
} from '@/components/common';
import { useRecordWriter } from '@/hooks';
import { useCatalogueRace } from '@/hooks/useCatalogue';
import { useUnits } from '@/i18n/units';
import { requestConfirmation } from '@/stores/confirmations';
import { useGpxImport, type GpxImportState } from './useGpxImport';

interface CourseOverviewProps {
  race: PlannedRace;
  leg: CourseLeg;
  subtitle: string;
  onReview: (candidate: CourseCandidate) => void;
  onDraw: () => void;
}

function ImportFooter({
  state,
  onImport,
}: {
  state: GpxImportState;
  onImport: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'reading') {
    const label = t('courses.reading', { name: state.fileName });
    return (
      <Card>
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
        <ProgressBar label={label} fraction={state.fraction} />
      </Card>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Notice tone="error" message={t(`courses.errors.${state.code}`)} />
      )}
      <Button isLarge icon="document-outline" label={t('courses.sources.gpx')} onPress={onImport} />
    </>
  );
}

function CatalogueCourseOption({
  catalogueRaceId,
  leg,
  onReview,
}: Pick<CourseOverviewProps, 'leg' | 'onReview'> & { catalogueRaceId: string }): ReactNode {
  const { t } = useTranslation();
  const catalogueRace = useCatalogueRace(catalogueRaceId).data?.race;
  const course = catalogueRace && findCatalogueCourse(catalogueRace, leg);
  if (!course) return null;
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        title={t('courses.sources.catalogue')}
        hint={t('courses.sources.catalogueHint')}
        onPress={() => onReview(createCandidate({ ...course, source: 'catalogue' }))}
      />
    </RowGroup>
  );
}

/** A leg's present course, and each way to replace it. */
export function CourseOverview({
  race,
  leg,
  subtitle,
  onReview,
  onDraw,
}: CourseOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const [writeRecords] = useAsyncAction(useRecordWriter(), t('common.errors.save'));
  const [importFile, importState] = useGpxImport((built) =>
    onReview({ ...built, source: 'gpx', credit: null }),
  );
  const { course } = leg;

  async function removeCourse(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('courses.remove.title'),
      message: t('courses.remove.message'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    const id = deriveRecordId('course', race.id, leg.legIndex);
    if (isConfirmed) await writeRecords([{ action: 'delete', kind: 'course', id }]);
  }

  return (
    <Screen>
      <TitleBar title={t('courses.title')} subtitle={subtitle} onBack={navigation.goBack} />
      <ScreenBody footer={<ImportFooter state={importState} onImport={importFile} />}>
        {course ? (
          <CoursePreview race={race} course={course} />
        ) : (
          <StatusMessage
            icon="map-outline"
            message={t('courses.flat', { distance: units.formatQuantity('distance', leg.km, 2) })}
          />
        )}
        {race.catalogueRaceId && course?.source !== 'catalogue' && (
          <CatalogueCourseOption
            catalogueRaceId={race.catalogueRaceId}
            leg={leg}
            onReview={onReview}
          />
        )}
        <RowGroup>
          <ListRow
            icon="pencil-outline"
            title={t(
              course?.source === 'drawn' ? 'courses.sources.editDrawing' : 'courses.sources.draw',
            )}
            onPress={onDraw}
          />
          {course && (
            <ListRow
              icon="repeat"
              title={t('courses.sources.adjust')}
              onPress={() => onReview(createCandidate(course))}
            />
          )}
          {course && (
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('courses.remove.action')}
              onPress={removeCourse}
            />
          )}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
