import type { CalendarDate } from '@taperline/domain/dates';
import { summarizeRemainingTraining, type PlanProgress } from '@taperline/domain/plans';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, TableHeader, TableRow } from '@/components/common';

const ROWS = [
  { label: 'nextWeek', figure: 'nextWeekMin', formatFigure: formatMinutes },
  { label: 'biggestWeek', figure: 'biggestWeekMin', formatFigure: formatMinutes },
  { label: 'total', figure: 'totalMin', formatFigure: formatMinutes },
  { label: 'workouts', figure: 'workoutCount', formatFigure: String },
] as const;

interface ComparisonTableProps {
  before: PlanProgress;
  after: PlanProgress;
  today: CalendarDate;
}

export function ComparisonTable({ before, after, today }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const summaries = [before, after].map((progress) => summarizeRemainingTraining(progress, today));
  const columns = [
    { title: t('plan.preview.comparison'), flex: 1.6 },
    { title: t('plan.preview.before') },
    { title: t('plan.preview.after') },
  ];
  return (
    <Card isFlush>
      <TableHeader columns={columns} />
      {ROWS.map(({ label, figure, formatFigure }) => (
        <TableRow
          key={label}
          columns={columns}
          cells={[
            t(`plan.preview.${label}`),
            ...summaries.map((summary) => formatFigure(summary[figure])),
          ]}
        />
      ))}
    </Card>
  );
}
