import { expect, test } from 'vitest';
import { fitCamera, panCamera, projectPosition, unprojectOffset, zoomCamera } from './camera';

const CAMERA = { center: { lat: 60, lon: 18 }, pixelsPerDegree: 2000 };
const OFFSET = { x: 120, y: -80 };
const EXPECTED_OFFSET = { x: expect.closeTo(OFFSET.x), y: expect.closeTo(OFFSET.y) };

test('projectPosition inverts unprojectOffset', () => {
  expect(projectPosition(CAMERA, unprojectOffset(CAMERA, OFFSET))).toEqual(EXPECTED_OFFSET);
});

test('panCamera moves the content with the pointer', () => {
  expect(projectPosition(panCamera(CAMERA, OFFSET), CAMERA.center)).toEqual(EXPECTED_OFFSET);
});

test('zoomCamera keeps the position under the anchor fixed', () => {
  const position = unprojectOffset(CAMERA, OFFSET);

  expect(projectPosition(zoomCamera(CAMERA, 4, OFFSET), position)).toEqual(EXPECTED_OFFSET);
});

test('fitCamera allows for the Mercator scale factor, which is 2 at latitude 60', () => {
  const region = { center: CAMERA.center, latitudeSpan: 1, longitudeSpan: 1 };

  expect(fitCamera(region, { width: 300, height: 300 }).pixelsPerDegree).toBeCloseTo(150);
});
