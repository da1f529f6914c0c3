import { greatest, group } from 'd3-array';

function compareWrites(a, b) {
  if (a.stamp !== b.stamp) return a.stamp < b.stamp ? -1 : 1;
  const [valueA, valueB] = [JSON.stringify(a.value), JSON.stringify(b.value)];
  return Number(valueA > valueB) - Number(valueA < valueB);
}

/** Records what the phones did and the server applied. It shares no code with the merge rule. */
export function createLedger(eventCounts: Record<string, number>) {
  const edits = [];
  /** One entry for each field of each change that the server applied, in order. */
  const writes = [];

  function countEvent(name: string) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }

  function listStamps(id, field, value) {
    return writes
      .filter((write) => write.id === id && write.field === field && write.value === value)
      .map(({ stamp }) => stamp);
  }

  function listEditedFields() {
    return edits.flatMap(({ id, fields, previousRecord }) =>
      Object.entries(fields).map(([field, value]) => ({
        field,
        value,
        stamps: listStamps(id, field, value),
        replacedStamp: listStamps(id, field, previousRecord?.[field])[0],
      })),
    );
  }

  return {
    edits,
    countEvent,
    recordEdit: (edit) => edits.push(edit),

    recordPush(changes, results) {
      changes.forEach(({ id, updatedAt: stamp, fields }, index) => {
        const { status, code } = results[index];
        if (status === 'refused') countEvent(code);
        else
          writes.push(
            ...Object.entries(fields).map(([field, value]) => ({ id, field, value, stamp })),
          );
      });
    },

    listLostEdits: () => listEditedFields().filter(({ stamps }) => stamps.length === 0),

    /** Edits whose stamp does not follow that of the value that the athlete saw and replaced. */
    listMisorderedEdits: () =>
      listEditedFields().filter(({ stamps, replacedStamp }) => stamps[0] <= replacedStamp),

    /** Edits that were applied, and later applied again with a newer stamp. */
    listRestampedEdits: () =>
      listEditedFields().filter(
        ({ field, stamps }) => field !== 'deletedAt' && stamps.some((stamp) => stamp > stamps[0]),
      ),

    /** Returns, by record id, the value of the greatest write to each field. */
    getExpectedFields() {
      const writesByRecord = group(
        writes,
        ({ id }) => id,
        ({ field }) => field,
      );
      const entries = [...writesByRecord].map(([id, writesByField]) => [
        id,
        Object.fromEntries(
          [...writesByField].map(([field, fieldWrites]) => [
            field,
            greatest(fieldWrites, compareWrites).value,
          ]),
        ),
      ]);
      return Object.fromEntries(entries);
    },
  };
}
