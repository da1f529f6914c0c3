import { describe, expect, test } from 'vitest';
import { getLocalDate } from '../dates';
import { applyFieldDefaults } from '../records';
import { buildRaceWeek, isOverdue, listCurrentTemplateEntries, listTasks } from '.';

const MARATHON = {
  id: 'race',
  date: '2027-04-19',
  sport: 'run',
  distanceKm: 42.195,
  disciplines: [],
};

function listEntries(raceFields, today = '2027-01-01') {
  return listCurrentTemplateEntries({ ...MARATHON, ...raceFields }, today);
}

function buildItem(fields, id = 'item') {
  return {
    id,
    ...applyFieldDefaults('checklistItem', { plannedRaceId: 'race', text: 'Item', ...fields }),
  };
}

describe('template', () => {
  test.each([
    ['a road run', {}, ['essentials']],
    ['a triathlon', { sport: 'tri' }, ['essentials', 'swimBag', 'bikeBag', 'runBag']],
    [
      'a trail race',
      { disciplines: [{ sport: 'run', km: 50, terrain: 'trail' }] },
      ['essentials', 'mandatoryKit'],
    ],
  ])('has the sections of %s', (_, raceFields, expected) => {
    const sections = listEntries(raceFields).flatMap(({ fields }) => fields.section ?? []);
    expect([...new Set(sections)]).toEqual(expected);
  });

  test.each([
    [50, false],
    [161, true],
  ])('a run of %d km has a drop bag task: %s', (distanceKm, expected) => {
    expect(listEntries({ distanceKm }).some(({ key }) => key === 'packDropBags')).toBe(expected);
  });

  test('lists an item once when its sport has several legs', () => {
    const disciplines = ['run', 'bike', 'run'].map((sport) => ({ sport, km: 10 }));
    const entries = listEntries({ sport: 'multisport', disciplines });
    expect(entries.filter(({ key }) => key === 'runShoes')).toHaveLength(1);
  });

  test('omits tasks that were due before today', () => {
    const tasks = listEntries({}, '2027-04-18').filter(({ fields }) => fields.kind === 'task');
    expect(tasks.map(({ key }) => key)).toEqual(['collectBib', 'chargeDevices']);
  });
});

describe('tasks', () => {
  test('are ordered overdue, upcoming, undated, done', () => {
    const tasks = [
      { text: 'done', done: true, dueAt: '2027-01-01T09:00:00Z' },
      { text: 'undated' },
      { text: 'upcoming', daysBeforeRace: 1 },
      { text: 'overdue', dueAt: '2027-02-01T09:00:00Z' },
    ].map((fields) => buildItem({ kind: 'task', ...fields }));
    expect(listTasks(MARATHON, tasks).map(({ text }) => text)).toEqual([
      'overdue',
      'upcoming',
      'undated',
      'done',
    ]);
  });

  test('from the template move with the race', () => {
    const [task] = listTasks({ ...MARATHON, date: '2027-05-02' }, [
      buildItem({ kind: 'task', daysBeforeRace: 2 }),
    ]);
    expect(getLocalDate(new Date(task.dueAt))).toBe('2027-04-30');
  });

  test('keep a date that the athlete set', () => {
    const dueAt = '2027-04-10T09:00:00.000Z';
    expect(
      listTasks(MARATHON, [buildItem({ kind: 'task', daysBeforeRace: 2, dueAt })]),
    ).toMatchObject([{ dueAt }]);
  });

  test('are not overdue once done', () => {
    const task = buildItem({ kind: 'task', done: true, dueAt: '2027-01-01T09:00:00Z' });
    expect(isOverdue(task, new Date('2027-02-01'))).toBe(false);
  });
});

describe('fuel to pack', () => {
  const product = { id: 'gel' };
  const [{ id }] = buildRaceWeek(MARATHON, [], [{ product, count: 8 }]).fuelLines;
  const packedItem = buildItem({ productId: 'gel', done: true, packedCount: 8 }, id);

  test.each([
    [7, true],
    [8, true],
    [9, false],
  ])('with 8 packed and %d needed, done is %s', (count, done) => {
    expect(buildRaceWeek(MARATHON, [packedItem], [{ product, count }]).fuelLines).toMatchObject([
      { done },
    ]);
  });

  test('a product that left the plan does not count towards progress', () => {
    expect(buildRaceWeek(MARATHON, [packedItem], []).progress.overall).toEqual({
      doneCount: 0,
      totalCount: 0,
    });
  });
});
