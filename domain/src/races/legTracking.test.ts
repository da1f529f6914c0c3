import { describe, expect, it } from 'vitest';
import { moveCourses, moveLegSettings, trackLegs } from '.';

const LEGS = [
  { sport: 'swim', km: 1.5 },
  { sport: 'bike', km: 40 },
  { sport: 'run', km: 10 },
];
const [swim, ride, run] = trackLegs(LEGS);

describe("the ride's course", () => {
  const findNewIndex = (editedLegs, source = 'gpx') =>
    moveCourses([{ legIndex: 1, source }], LEGS, editedLegs)[0].legIndex;

  it('moves up when the swim is removed', () => expect(findNewIndex([ride, run])).toBe(0));

  it('moves down when a leg is inserted', () => {
    expect(findNewIndex([swim, { sport: 'bike', km: 40 }, ride, run])).toBe(2);
  });

  it('has no leg when the ride is removed', () => expect(findNewIndex([swim, run])).toBe(-1));

  it('follows a ride that was typed again', () => {
    expect(findNewIndex([{ sport: 'bike', km: 40.5 }, run])).toBe(0);
  });

  it("stays when the ride's distance is corrected", () => {
    expect(findNewIndex([swim, { ...ride, km: 45 }, run])).toBe(1);
  });

  it("has no leg when it is the catalogue's and the distance changes", () => {
    expect(findNewIndex([swim, { ...ride, km: 20 }, run], 'catalogue')).toBe(-1);
  });
});

describe('pacing settings', () => {
  const settings = {
    transitionSec: [200, 100],
    flatLegCheckpoints: [
      { legIndex: 0, name: 'Buoy' },
      { legIndex: 2, name: 'Turn' },
    ],
  };
  const moved = moveLegSettings(settings, LEGS, [ride, run, { sport: 'other', km: 1 }], 60);

  it('keep each transition after its leg', () => expect(moved.transitionSec).toEqual([100, 60]));

  it('keep each checkpoint on its leg', () => {
    expect(moved.flatLegCheckpoints).toEqual([{ legIndex: 1, name: 'Turn' }]);
  });
});
