import { getRaceLegs } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useLegWriter } from '@/hooks/useLegWriter';
import { EqualLegsSheet } from './EqualLegsSheet';

/** Asks for the number of swims of a race whose legs are only totals. */
export function SwimCountPrompt({
  race,
  message,
}: {
  race: PlannedRace;
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const writeLegs = useLegWriter();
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
          onSubmit={(disciplines) =>
            writeLegs({ race, fields: { disciplines, legsAreTotals: false } })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
