const SWIPE_DISTANCE_PX = 200;
const SWIPE_STEP_COUNT = 10;
const EDGE_MARGIN_PX = 20;

/** Uses touch events, because a mouse drag also fires onPress. */
export async function swipeLeft(locator) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const startX = box.x + box.width - EDGE_MARGIN_PX;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: startX, y }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = startX - (SWIPE_DISTANCE_PX * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
