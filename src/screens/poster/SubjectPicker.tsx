import { POSTER_SUBJECT_TYPES, type PosterSubjectType } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, SegmentedControl } from '@/components/common';
import { Select } from '@/components/forms';
import type { PosterSubject } from '@/hooks/usePosterLibrary';
import { formatSubjectLabel } from './posterContent';

/** Without `id`, the first subject of `type` is selected. */
export interface SubjectSelection {
  type: PosterSubjectType;
  id?: string;
}

interface SubjectPickerProps {
  selection: SubjectSelection;
  /** The subjects of the selected type. */
  subjects: readonly PosterSubject[];
  onChange: (selection: SubjectSelection) => void;
}

export function SubjectPicker({
  selection: { type, id },
  subjects,
  onChange,
}: SubjectPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <SegmentedControl
        label={t('poster.subjectType')}
        options={POSTER_SUBJECT_TYPES.map((value) => ({
          value,
          label: t(`poster.subjectTypes.${value}`),
        }))}
        value={type}
        onChange={(value) => onChange({ type: value })}
        style={styles.types}
      />
      {id !== undefined && (
        <Column style={styles.subjects}>
          <Select
            isLabelHidden
            label={t(`poster.subjectTypes.${type}`)}
            options={subjects.map((subject) => ({
              value: subject.id,
              label: formatSubjectLabel(subject),
            }))}
            value={id}
            onChange={(value) => onChange({ type, id: value })}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  types: { flexGrow: 1 },
  subjects: { flexGrow: 4, flexBasis: 170 },
});
