import { expect, type Locator, type Page } from '@playwright/test';

export const POINTER_TYPES = ['mouse', 'touch'] as const;
type PointerType = (typeof POINTER_TYPES)[number];
type Point = { x: number; y: number };

const MOVE_STEP_COUNT = 12;

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function createPointer(page: Page, pointerType: PointerType) {
  if (pointerType === 'mouse') {
    return {
      press: ({ x, y }: Point) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: ({ x, y }: Point) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  // Playwright's touchscreen can only tap.
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point: Point) => dispatchTouch('touchStart', [point]),
    move: (point: Point) => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Presses `source` and returns the rest of the gesture. */
export async function startDrag(source: Locator, pointerType: PointerType) {
  await source.hover();
  const pointer = await createPointer(source.page(), pointerType);
  let position = await getCenter(source);
  await pointer.press(position);

  async function moveTo(target: Locator) {
    const start = position;
    position = await getCenter(target);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      await pointer.move({
        x: start.x + (position.x - start.x) * fraction,
        y: start.y + (position.y - start.y) * fraction,
      });
    }
  }

  const waitForHighlight = () => expect(source.page().getByTestId('drop-highlight')).toBeVisible();

  async function dropOn(target: Locator) {
    await moveTo(target);
    await waitForHighlight();
    await pointer.release();
  }

  return { moveTo, waitForHighlight, dropOn, release: pointer.release };
}
