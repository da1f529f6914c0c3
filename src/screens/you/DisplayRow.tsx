import { PROFILE_ID, UNIT_SYSTEMS, type UnitSystem } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SegmentedControl, Sheet, useAsyncAction } from '@/components/common';
import { FieldFrame } from '@/components/forms';
import { useAppServices, useProfile, useRecordWriter } from '@/hooks';
import { THEME_MODES, usePreferences, type ThemeMode } from '@/stores/preferences';

/** The "Units and theme" row, and its sheet. Each choice is saved when it is made. */
export function DisplayRow(): ReactNode {
  const { t } = useTranslation();
  const { savePreferences } = useAppServices();
  const writeRecords = useRecordWriter();
  const { units } = useProfile();
  const themeMode = usePreferences((preferences) => preferences.themeMode);
  const [isOpen, setIsOpen] = useState(false);

  const [saveUnits] = useAsyncAction((value: UnitSystem) =>
    writeRecords([{ action: 'update', kind: 'profile', id: PROFILE_ID, fields: { units: value } }]),
  );
  const [saveThemeMode] = useAsyncAction((value: ThemeMode) =>
    savePreferences({ themeMode: value }),
  );

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('you.display.title')}
        value={`${t(`you.display.unitSystems.${units}`)} · ${t(`you.display.themeModes.${themeMode}`)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('you.display.title')} onClose={() => setIsOpen(false)}>
          <FieldFrame label={t('profile.fields.units')} hint={t('you.display.unitsHint')}>
            <SegmentedControl
              variant="choice"
              label={t('profile.fields.units')}
              options={UNIT_SYSTEMS.map((value) => ({
                value,
                label: t(`profile.unitOptions.${value}`),
              }))}
              value={units}
              onChange={saveUnits}
            />
          </FieldFrame>
          <FieldFrame label={t('you.display.theme')} hint={t('you.display.themeHint')}>
            <SegmentedControl
              variant="choice"
              label={t('you.display.theme')}
              options={THEME_MODES.map((value) => ({
                value,
                label: t(`you.display.themeModes.${value}`),
              }))}
              value={themeMode}
              onChange={saveThemeMode}
            />
          </FieldFrame>
        </Sheet>
      )}
    </>
  );
}
