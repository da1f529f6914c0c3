import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Button,
  combineLoadables,
  Screen,
  ScreenBody,
  StatusMessage,
  TitleBar,
  useAsyncAction,
} from '@/components/common';
import { usePosterLibrary, type PosterSubject } from '@/hooks/usePosterLibrary';
import { useMainCourse } from '@/hooks/useRaces';
import type { ScreenProps } from '@/navigation/routes';
import { RACE_FINDER_PARAMS } from '@/navigation/tabParams';
import { PosterCapture } from './PosterCapture';
import { PosterEditor } from './PosterEditor';
import { SavedPostersButton } from './SavedPostersButton';
import { SubjectPicker, type SubjectSelection } from './SubjectPicker';
import { usePosterEditor } from './usePosterEditor';

function getDefaultSelection(
  subjects: readonly PosterSubject[],
  raceId?: string,
): SubjectSelection {
  const hasMilestone = subjects.some(({ type }) => type === 'milestone');
  return raceId === undefined && hasMilestone
    ? { type: 'milestone' }
    : { type: 'race', id: raceId };
}

export function PosterScreen({ navigation, route }: ScreenProps<'Poster'>): ReactNode {
  const { t } = useTranslation();
  const library = usePosterLibrary();
  const allSubjects = library.data?.subjects ?? [];
  const [selection, setSelection] = useState<SubjectSelection>();
  const { type, id } = selection ?? getDefaultSelection(allSubjects, route.params?.raceId);
  const subjects = allSubjects.filter((candidate) => candidate.type === type);
  const subject = subjects.find((candidate) => candidate.id === id) ?? subjects[0];

  const course = useMainCourse({ id: subject?.race?.id ?? '' });
  const editor = usePosterEditor({ subject, course: course.data, posters: library.data?.posters });
  const { design, image } = editor;
  const [sharePoster, isSharing] = useAsyncAction(editor.sharePoster, t('poster.shareFailed'));

  function openSavedPoster(savedSubject: PosterSubject): void {
    setSelection(savedSubject);
    editor.resetOptions();
  }

  function openRaceFinder(): void {
    navigation.navigate('Tabs', RACE_FINDER_PARAMS, { pop: true });
  }

  return (
    <Screen>
      <TitleBar title={t('poster.title')} onBack={navigation.goBack}>
        {library.data && <SavedPostersButton library={library.data} onSelect={openSavedPoster} />}
      </TitleBar>
      {design && image.status === 'pending' && (
        <PosterCapture key={image.designKey} design={design} onFinish={image.finishCapture} />
      )}
      <ScreenBody
        footer={
          subject && (
            <Button
              isLarge
              icon="share-outline"
              label={t('poster.share')}
              disabled={!editor.canShare}
              isBusy={isSharing}
              onPress={sharePoster}
            />
          )
        }
      >
        {library.data && (
          <SubjectPicker
            selection={{ type, id: subject?.id }}
            subjects={subjects}
            onChange={setSelection}
          />
        )}
        <AsyncContent
          source={combineLoadables({ library, course })}
          skeletonHeights={library.data ? [430, 100] : [48, 430, 100]}
        >
          {() =>
            design ? (
              <PosterEditor design={design} editor={editor} />
            ) : (
              <StatusMessage
                icon="image-outline"
                message={t(`poster.empty.${type}`)}
                action={{ label: t('poster.empty.action'), onPress: openRaceFinder }}
              />
            )
          }
        </AsyncContent>
      </ScreenBody>
    </Screen>
  );
}
