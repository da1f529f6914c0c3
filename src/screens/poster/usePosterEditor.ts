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
import { usePosterImage, type PosterImage } from './usePosterImage';

const NAME_DEBOUNCE_MS = 400;

interface PosterOptions {
  template: TemplateName;
  size: PosterSize;
  athleteName: string;
}

/** A property is undefined while it loads. */
interface PosterEditorInput {
  subject?: PosterSubject;
  course?: Course | null;
  posters?: readonly Poster[];
}

export interface PosterEditorState {
  options: PosterOptions;
  /** An edited option also applies to the next subject, until `resetOptions` is called. */
  updateOptions: (changes: Partial<PosterOptions>) => void;
  resetOptions: () => void;
  design: PosterDesign | null;
  image: PosterImage;
  canShare: boolean;
  sharePoster: () => Promise<void>;
}

/** Returns the options of the subject's saved poster, else those of the newest poster. */
function getSavedOptions({ subject, posters = [] }: PosterEditorInput): PosterOptions {
  const poster = posters.find(({ subjectId }) => subjectId === subject?.id) ?? posters[0];
  return {
    template: TEMPLATE_NAMES.find((name) => name === poster?.template) ?? 'ember',
    size: poster?.size ?? 'feed',
    athleteName: poster?.athleteName ?? '',
  };
}

export function usePosterEditor(input: PosterEditorInput): PosterEditorState {
  const { subject, course } = input;
  const units = useUnits();
  const shareSheet = useDevice('shareSheet');
  const writeRecords = useRecordWriter();
  const [editedOptions, setEditedOptions] = useState<Partial<PosterOptions>>({});
  const debouncedName = useDebouncedValue(editedOptions.athleteName, NAME_DEBOUNCE_MS);
  const savedOptions = getSavedOptions(input);
  const options = { ...savedOptions, ...editedOptions };

  function buildDesign(): PosterDesign | null {
    if (!subject || course === undefined) return null;
    const athleteName = (debouncedName ?? savedOptions.athleteName).trim();
    const content = buildPosterContent(subject, { course, athleteName }, units);
    return { content, template: options.template, size: options.size };
  }

  const design = buildDesign();
  const image = usePosterImage(design);

  async function sharePoster(): Promise<void> {
    if (!subject || image.uri === null) return;
    const { type: subjectType, id: subjectId, milestone } = subject;
    const fields = { ...options, subjectType, subjectId, milestone };
    await writeRecords([
      { action: 'create', kind: 'poster', id: deriveRecordId('poster', subjectId), fields },
    ]);
    await shareSheet.shareFile({
      name: 'taperline-poster.png',
      mimeType: 'image/png',
      content: { uri: image.uri },
    });
  }

  return {
    options,
    updateOptions: (changes) => setEditedOptions({ ...editedOptions, ...changes }),
    resetOptions: () => setEditedOptions({}),
    design,
    image,
    canShare: image.status === 'ready' && debouncedName === editedOptions.athleteName,
    sharePoster,
  };
}
