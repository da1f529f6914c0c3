import { expect, it } from 'vitest';
import { buildLoggedActivity } from '../../test/support/activityRecords';
import { createTestPhone } from '../../test/support/testPhone';
import { readActivityDetail, readActivityPage } from './activityQueries';

async function createPhone(records: ReturnType<typeof buildLoggedActivity>[]) {
  const phone = await createTestPhone();
  await phone.writeRecords(records.map((record) => ({ action: 'create', ...record })));
  return phone;
}

it('pages through every activity without dividing a week', async () => {
  const records = Array.from({ length: 100 }, (_, daysAgo) => buildLoggedActivity(daysAgo));
  const phone = await createPhone(records);

  const weeks = [];
  let page;
  do {
    page = await readActivityPage(phone, undefined, page?.nextEndDate);
    weeks.push(...page.weeks);
  } while (page.nextEndDate);

  expect(weeks.flatMap((week) => week.activities.map(({ id }) => id))).toEqual(
    records.map(({ id }) => id),
  );
  expect(new Set(weeks.map((week) => week.startDate)).size).toBe(weeks.length);
});

it('lists and totals a session with two copies once', async () => {
  const original = buildLoggedActivity(0);
  const phone = await createPhone([
    original,
    buildLoggedActivity(0, { duplicateOfId: original.id }),
  ]);

  const { weeks } = await readActivityPage(phone, undefined, undefined);

  expect(weeks).toMatchObject([{ load: 49, activities: [{ id: original.id }] }]);
});

it('opens the counted copy for the id of a hidden one', async () => {
  const original = buildLoggedActivity(0);
  const copy = buildLoggedActivity(0, { duplicateOfId: original.id });

  const detail = await readActivityDetail(await createPhone([original, copy]), copy.id);

  expect(detail).toMatchObject({ activity: { id: original.id }, copies: [{ id: copy.id }] });
});
