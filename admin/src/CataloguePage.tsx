import { useQueryClient } from '@tanstack/react-query';
import {
  buildNextEdition,
  type CatalogueRace,
  type CatalogueRaceFields,
} from '@taperline/domain/races';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Row, StatusMessage, useAsyncAction } from '@/components/common';
import { fetchRace } from '@/services/racesApi';
import { defineStyles } from '@/theme';
import { RaceEditor } from './editor/RaceEditor';
import { BLANK_RACE } from './editor/raceValues';
import { confirmLeavingForm } from './editor/unsavedChanges';
import { RaceList } from './list/RaceList';
import { http } from './session/session';

/** A narrower window shows either the list or the form. */
const MIN_SPLIT_VIEW_WIDTH = 860;

interface OpenForm {
  /** Changes each time a form is opened, which resets the editor's state. */
  key: number;
  fields: CatalogueRaceFields;
  /** Null for a race that has not been saved yet. */
  savedRace: CatalogueRace | null;
}

export function CataloguePage(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSplitView = useWindowDimensions().width >= MIN_SPLIT_VIEW_WIDTH;
  const queryClient = useQueryClient();
  const [form, setForm] = useState<OpenForm | null>(null);
  const requestedId = useRef<string | null>(null);

  function openForm(fields: CatalogueRaceFields, savedRace: CatalogueRace | null): void {
    requestedId.current = null;
    setForm((previous) => ({ key: (previous?.key ?? 0) + 1, fields, savedRace }));
  }

  async function openDraft(fields: CatalogueRaceFields): Promise<void> {
    if (await confirmLeavingForm()) openForm(fields, null);
  }

  async function closeForm(): Promise<void> {
    if (await confirmLeavingForm()) setForm(null);
  }

  const [openRace] = useAsyncAction(async (id: string) => {
    requestedId.current = id;
    const race = await fetchRace(http, id);
    if (requestedId.current === id && (await confirmLeavingForm())) openForm(race, race);
  }, t('admin.list.openFailed'));

  function handleWrite(race: CatalogueRace | null): void {
    if (race) openForm(race, race);
    else setForm(null);
    void queryClient.invalidateQueries({ queryKey: ['races'] });
  }

  return (
    <Row fill align="stretch">
      <Column fill={!isSplitView} style={isSplitView ? styles.sidebar : form && styles.hidden}>
        <RaceList
          selectedId={form?.savedRace?.id}
          onSelect={openRace}
          onCreate={() => openDraft(BLANK_RACE)}
        />
      </Column>
      {form && (
        <RaceEditor
          key={form.key}
          fields={form.fields}
          savedRace={form.savedRace}
          onWrite={handleWrite}
          onCopy={(race) => openDraft(buildNextEdition(race))}
          onBack={isSplitView ? undefined : closeForm}
        />
      )}
      {!form && isSplitView && (
        <Column fill justify="center">
          <StatusMessage icon="create-outline" message={t('admin.editor.empty')} />
        </Column>
      )}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  sidebar: { width: 420, maxWidth: '40%', borderRightWidth: 1, borderColor: colors.cardBorder },
  // The list stays mounted, so that it keeps its search.
  hidden: { display: 'none' },
}));
