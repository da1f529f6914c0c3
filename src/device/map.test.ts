import { describe, expect, test } from 'vitest';
import { computeContentRegion } from './map';

describe('computeContentRegion', () => {
  test('contains every route and marker, with a margin', () => {
    const region = computeContentRegion({
      routes: [
        {
          points: [
            { lat: 40, lon: -72 },
            { lat: 41, lon: -71 },
          ],
        },
      ],
      markers: [{ id: 'hotel', variant: 'pin', position: { lat: 44, lon: -70 } }],
    });

    expect(region).toEqual({ center: { lat: 42, lon: -71 }, latitudeSpan: 5, longitudeSpan: 2.5 });
  });

  test('leaves out the far side of a loop when there is a pin', () => {
    const start = { lat: 40, lon: -72 };
    const region = computeContentRegion({
      routes: [{ points: [start, { lat: 50, lon: -60 }, start] }],
      markers: [{ id: 'hotel', variant: 'pin', position: { lat: 42, lon: -70 } }],
    });

    expect(region.center).toEqual({ lat: 41, lon: -71 });
  });

  test('spans the short side of a route that crosses the antimeridian', () => {
    const points = [
      { lat: -17, lon: 179 },
      { lat: -17, lon: -177 },
    ];

    expect(computeContentRegion({ routes: [{ points }] })).toMatchObject({
      center: { lon: -179 },
      longitudeSpan: 5,
    });
  });

  test('centres on initialCenter when the map is empty', () => {
    const initialCenter = { lat: 59.3, lon: 18.1 };

    expect(computeContentRegion({ initialCenter }).center).toEqual(initialCenter);
  });
});
