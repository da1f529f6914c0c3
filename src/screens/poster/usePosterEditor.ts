import {
  deriveRecordId,
  type Course,
  type Poster,
  type PosterSize,
} from '@taperline/domain/records';
import { useState } from 'react';
import { useDebouncedValue } from '@/components/common';
import { useDevice } from '@/device';
import { useRecordWriter } from '@/hooks';
import type { PosterSubject } from '@/hooks/usePosterLibrary';
import { useUnits } from '@/i18n/units';
import type { PosterDesign } from './artwork/PosterArtwork';
import { TEMPLATE_NAMES, type TemplateName } from './artwork/templates';
import { buildPosterContent } from './posterContent';

const NAME_DEBOUNCE_MS = 400;

interface PosterOptions {
  template: TemplateName;
  size: PosterSize;
  athleteName: string;
}

export interface PosterEditorInput {
  subject: PosterSubject;
  course: Course | null;
  posters: readonly Poster[];
}

interface PosterEditorState {
  options: PosterOptions;
  updateOptions: (changes: Partial<PosterOptions>) => void;
  design: PosterDesign;
  /** Changes whenever the image would. */
  designKey: string;
  imageStatus: 'pending' | 'ready' | 'failed';
  /** While a capture is pending, this is the previous design's image. */
  imageUri: string | null;
  finishCapture: (uri: string | null) => void;
  retryCapture: () => void;
  sharePoster: () => Promise<void>;
}

/** Returns the options of the subject's saved poster, else those of the newest poster. */
function getInitialOptions(subject: PosterSubject, posters: readonly Poster[]): PosterOptions {
  const poster = posters.find(({ subjectId }) => subjectId === subject.id) ?? posters[0];
  return {
    template: TEMPLATE_NAMES.find((name) => name === poster?.template) ?? 'ember',
    size: poster?.size ?? 'feed',
    athleteName: poster?.athleteName ?? '',
  };
}

export function usePosterEditor({
  subject,
  course,
  posters,
}: PosterEditorInput): PosterEditorState {
  const units = useUnits();
  const shareSheet = useDevice('shareSheet');
  const writeRecords = useRecordWriter();
  const [options, setOptions] = useState(() => getInitialOptions(subject, posters));
  const [capture, setCapture] = useState<{ designKey: string; uri: string | null } | null>(null);

  const athleteName = useDebouncedValue(options.athleteName, NAME_DEBOUNCE_MS);
  const content = buildPosterContent(subject, { course, athleteName: athleteName.trim() }, units);
  const { template, size } = options;
  const designKey = JSON.stringify({ ...content, course: course?.updatedAt, template, size });
  const imageUri = capture?.uri ?? null;

  function getImageStatus(): PosterEditorState['imageStatus'] {
    if (capture?.designKey !== designKey || athleteName !== options.athleteName) return 'pending';
    return imageUri === null ? 'failed' : 'ready';
  }

  async function sharePoster(): Promise<void> {
    if (imageUri === null) return;
    const { type: subjectType, id: subjectId, milestone } = subject;
    const fields = { ...options, subjectType, subjectId, milestone };
    await writeRecords([
      { action: 'create', kind: 'poster', id: deriveRecordId('poster', subjectId), fields },
    ]);
    await shareSheet.shareFile({
      name: 'taperline-poster.png',
      mimeType: 'image/png',
      content: { uri: imageUri },
    });
  }

  return {
    options,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
    design: { content, template, size },
    designKey,
    imageStatus: getImageStatus(),
    imageUri,
    finishCapture: (uri) => setCapture({ designKey, uri }),
    retryCapture: () => setCapture(null),
    sharePoster,
  };
}
