import { getRaceLegs } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { EqualLegsSheet } from './EqualLegsSheet';

interface SwimCountPromptProps {
  race: PlannedRace;
  message: string;
  onSubmit: (fields: Pick<PlannedRace, 'disciplines' | 'legsAreTotals'>) => Promise<boolean>;
}

/** Asks for the number of swims of a race whose legs are only totals. */
export function SwimCountPrompt({ race, message, onSubmit }: SwimCountPromptProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon="swim"
        message={message}
        action={{ label: t('legs.totals.action'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <EqualLegsSheet
          legs={getRaceLegs(race)}
          onSubmit={(disciplines) => onSubmit({ disciplines, legsAreTotals: false })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
