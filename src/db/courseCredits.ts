import type { RecordStore } from './recordStore';

/** Lists the distinct credits of the courses of live races, without reading their points. */
export async function listCourseCredits({ database, ownerId }: RecordStore): Promise<string[]> {
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ credit: string }>(
      `SELECT DISTINCT credit FROM courses AS course
       JOIN planned_races AS race
         ON race.owner_id = course.owner_id AND race.id = course.planned_race_id
       WHERE course.owner_id = ? AND credit IS NOT NULL
         AND course.deleted_at IS NULL AND race.deleted_at IS NULL`,
      [ownerId],
    ),
  );
  return rows.map((row) => row.credit);
}
