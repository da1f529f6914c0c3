import {
  catalogueRaceFields,
  defineDurationForLegs,
  RACE_NOT_FOUND_CODE,
  VERSION_CONFLICT_CODE,
  type CatalogueRace,
  type CatalogueRaceFields,
  type LegCourse,
} from '@taperline/domain/races';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useForm, useRaceFormatShape, type FormHandle } from '@/components/forms';
import { RequestError } from '@/services/http';
import { fetchRace } from '@/services/racesApi';
import { presentToast } from '@/stores/toasts';
import { http } from '../session/session';
import { createRace, deleteRace, updateRace } from './editorApi';
import {
  convertToRaceFields,
  convertToRaceValues,
  mergeRaceValues,
  type RaceValues,
} from './raceValues';

type RaceSchema = yup.ObjectSchema<RaceValues>;

export interface RaceEditorOptions {
  fields: CatalogueRaceFields;
  savedRace: CatalogueRace | null;
  /** Called with the race as the server now has it, or null once it is deleted. */
  onWrite: (race: CatalogueRace | null) => void;
}

/** Another editor's write since `baseRace` was loaded. `latestRace` is null after a deletion. */
export interface EditConflict {
  baseRace: CatalogueRace;
  latestRace: CatalogueRace | null;
}

interface RaceEditorState {
  form: FormHandle<RaceSchema>;
  /** The saved version that the form's values build on. */
  baseRace: CatalogueRace | null;
  conflict: EditConflict | null;
  removeRace: (race: CatalogueRace) => Promise<void>;
  /** Moves the form's changes onto `latestRace`, or onto a new race after a deletion. */
  rebaseForm: (conflict: EditConflict) => void;
  dismissConflict: () => void;
}

const convertBlankToNull = (text: string | null): string | null => text?.trim() || null;

/** Accepts an address that is typed without its scheme, or with a capitalized one. */
function normalizeWebsite(text: string | null): string | null {
  if (text === null) return null;
  return text.includes('://')
    ? text.replace(/^\w+/, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
}

function useRaceSchema(): RaceSchema {
  const { t } = useTranslation();
  const { distanceKm, ...fields } = catalogueRaceFields;
  return yup.object({
    ...fields,
    ...useRaceFormatShape(),
    name: fields.name.trim(),
    city: fields.city.transform(convertBlankToNull),
    website: fields.website.transform(convertBlankToNull).transform(normalizeWebsite),
    cutoffMin: defineDurationForLegs('min'),
    lon: fields.lon.test(
      'pair',
      t('admin.editor.partialPosition'),
      (lon, { parent }) => (lon === null) === (parent.lat === null),
    ),
    // The server produced the points. Validating them on each keystroke would slow typing.
    courses: yup.mixed<LegCourse[]>().defined(),
  });
}

export function useRaceEditor({ fields, savedRace, onWrite }: RaceEditorOptions): RaceEditorState {
  const { t } = useTranslation();
  const [baseRace, setBaseRace] = useState(savedRace);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const form = useForm({
    schema: useRaceSchema(),
    initialValues: convertToRaceValues(fields),
    onSubmit: saveRace,
  });

  async function runWrite(
    write: () => Promise<CatalogueRace | null>,
    message: string,
  ): Promise<void> {
    try {
      onWrite(await write());
      presentToast({ tone: 'success', message });
    } catch (error) {
      const code = error instanceof RequestError ? error.code : null;
      if (!baseRace || (code !== VERSION_CONFLICT_CODE && code !== RACE_NOT_FOUND_CODE))
        throw error;
      const latestRace = code === VERSION_CONFLICT_CODE ? await fetchRace(http, baseRace.id) : null;
      setConflict({ baseRace, latestRace });
    }
  }

  function saveRace(values: RaceValues): Promise<void> {
    const nextFields = convertToRaceFields(values);
    return runWrite(
      () => (baseRace ? updateRace(baseRace, nextFields) : createRace(nextFields)),
      t('admin.editor.saved'),
    );
  }

  function removeRace(race: CatalogueRace): Promise<void> {
    return runWrite(() => deleteRace(race).then(() => null), t('admin.editor.deleted'));
  }

  function rebaseForm({ baseRace: previousRace, latestRace }: EditConflict): void {
    if (latestRace) {
      void form.setValues(
        mergeRaceValues(
          convertToRaceValues(previousRace),
          form.values,
          convertToRaceValues(latestRace),
        ),
      );
    }
    setBaseRace(latestRace);
    setConflict(null);
  }

  return {
    form,
    baseRace,
    conflict,
    removeRace,
    rebaseForm,
    dismissConflict: () => setConflict(null),
  };
}
