import { isDeepStrictEqual } from 'node:util';
import { applyFieldDefaults, deriveRecordId } from '@taperline/domain/records';
import { runWhileConnected, type ProviderSession } from './providerSession';

/** Overwrites the days in the connection's window, because scores change after they first appear. */
export async function importReadiness(session: ProviderSession): Promise<void> {
  const days = await session.client.listReadiness?.(
    session.runAuthorized,
    session.connection.importFrom,
  );
  if (!days) return;

  await runWhileConnected(session, async (transaction) => {
    const storedDays = await transaction.listRecords('readiness', {
      where: { date: days.map((day) => day.date) },
    });
    const storedFieldsByDate = new Map(
      storedDays.map((day) => [day.date, applyFieldDefaults('readiness', day)]),
    );
    // An unchanged day is skipped, or every phone would pull the whole window after each import.
    const changedDays = days.filter(
      (day) => !isDeepStrictEqual(day, storedFieldsByDate.get(day.date)),
    );
    await transaction.writeRecords(
      changedDays.map((fields) => ({
        kind: 'readiness',
        id: deriveRecordId('readiness', fields.date),
        fields,
      })),
    );
  });
}
