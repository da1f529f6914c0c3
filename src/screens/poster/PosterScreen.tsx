import { useNavigation } from '@react-navigation/native';
import { POSTER_SUBJECT_TYPES, type PosterSubjectType } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  combineLoadables,
  PendingContent,
  Row,
  Screen,
  ScreenBody,
  SegmentedControl,
  StatusMessage,
  TitleBar,
} from '@/components/common';
import { Select } from '@/components/forms';
import { usePosterLibrary, type PosterSubject } from '@/hooks/usePosterLibrary';
import { useMainCourse } from '@/hooks/useRaces';
import type { ScreenProps } from '@/navigation/routes';
import { RACE_FINDER_PARAMS } from '@/navigation/tabParams';
import { SPACE } from '@/theme';
import { formatSubjectLabel } from './posterContent';
import { PosterEditor } from './PosterEditor';
import { SavedPostersButton } from './SavedPostersButton';

function PosterBody({
  type,
  subject,
}: {
  type: PosterSubjectType;
  subject: PosterSubject | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = combineLoadables({
    library: usePosterLibrary(),
    course: useMainCourse({ id: subject?.race?.id ?? '' }),
  });

  function openRaceFinder(): void {
    navigation.navigate('Tabs', RACE_FINDER_PARAMS, { pop: true });
  }

  if (source.data && subject) {
    return (
      <PosterEditor
        key={subject.id}
        subject={subject}
        course={source.data.course}
        posters={source.data.library.posters}
      />
    );
  }
  return (
    <ScreenBody>
      {source.data ? (
        <StatusMessage
          icon="image-outline"
          message={t(`poster.empty.${type}`)}
          action={{ label: t('poster.empty.action'), onPress: openRaceFinder }}
        />
      ) : (
        <PendingContent source={source} skeletonHeights={[430, 100]} />
      )}
    </ScreenBody>
  );
}

export function PosterScreen({ navigation, route }: ScreenProps<'Poster'>): ReactNode {
  const { t } = useTranslation();
  const library = usePosterLibrary().data;
  const [selection, setSelection] = useState<{ type: PosterSubjectType; id?: string }>({
    type: route.params ? 'race' : 'milestone',
    id: route.params?.raceId,
  });
  const subjects = library?.subjects.filter(({ type }) => type === selection.type) ?? [];
  const subject = subjects.find(({ id }) => id === selection.id) ?? subjects[0];

  return (
    <Screen>
      <TitleBar title={t('poster.title')} onBack={navigation.goBack}>
        {library && <SavedPostersButton library={library} onSelect={setSelection} />}
      </TitleBar>
      <Row wrap gap="sm" style={styles.subjectPicker}>
        <SegmentedControl
          label={t('poster.subjectType')}
          options={POSTER_SUBJECT_TYPES.map((value) => ({
            value,
            label: t(`poster.subjectTypes.${value}`),
          }))}
          value={selection.type}
          onChange={(type) => setSelection({ type })}
          style={styles.subjectTypes}
        />
        {subject && (
          <Column style={styles.subjects}>
            <Select
              isLabelHidden
              label={t(`poster.subjectTypes.${subject.type}`)}
              options={subjects.map((option) => ({
                value: option.id,
                label: formatSubjectLabel(option),
              }))}
              value={subject.id}
              onChange={(id) => setSelection({ type: subject.type, id })}
            />
          </Column>
        )}
      </Row>
      <PosterBody type={selection.type} subject={subject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subjectPicker: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  subjectTypes: { flexGrow: 1 },
  subjects: { flexGrow: 4, flexBasis: 170 },
});
