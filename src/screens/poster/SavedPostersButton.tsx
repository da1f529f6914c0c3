import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  ListRow,
  presentUndoToast,
  Row,
  RowGroup,
  Sheet,
  StatusMessage,
  useAsyncAction,
} from '@/components/common';
import { useRecordWriter } from '@/hooks';
import type { PosterLibrary, PosterSubject } from '@/hooks/usePosterLibrary';
import { formatSubjectLabel } from './posterContent';

interface SavedPostersButtonProps {
  library: PosterLibrary;
  onSelect: (subject: PosterSubject) => void;
}

export function SavedPostersButton({
  library: { posters, subjects },
  onSelect,
}: SavedPostersButtonProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const [isOpen, setIsOpen] = useState(false);
  const [deletePoster] = useAsyncAction(async (id: string) => {
    await writeRecords([{ action: 'delete', kind: 'poster', id }]);
    presentUndoToast({ message: t('poster.saved.deleted') }, () =>
      writeRecords([{ action: 'restore', kind: 'poster', id }]),
    );
  });

  const rows = posters.flatMap(({ id, subjectId, size }) => {
    const subject = subjects.find((candidate) => candidate.id === subjectId);
    return subject ? [{ id, subject, size, name: formatSubjectLabel(subject) }] : [];
  });

  function openPoster(subject: PosterSubject): void {
    setIsOpen(false);
    onSelect(subject);
  }

  return (
    <>
      <IconButton
        icon="images-outline"
        label={t('poster.saved.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('poster.saved.title')} onClose={() => setIsOpen(false)}>
          {rows.length === 0 ? (
            <StatusMessage icon="images-outline" message={t('poster.saved.empty')} />
          ) : (
            <RowGroup>
              {rows.map(({ id, subject, size, name }) => (
                <Row key={id}>
                  <Column fill>
                    <ListRow
                      title={name}
                      maxTitleLineCount={2}
                      hint={t(`poster.sizes.${size}`)}
                      trailing={false}
                      onPress={() => openPoster(subject)}
                    />
                  </Column>
                  <IconButton
                    icon="trash-outline"
                    tone="secondary"
                    label={t('poster.saved.delete', { name })}
                    onPress={() => deletePoster(id)}
                  />
                </Row>
              ))}
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
