const SWIPE_STEP_COUNT = 10;
const EDGE_MARGIN = 20;

/** Uses touch events, because a mouse drag also fires onPress. */
export async function swipeLeft(locator, distance = 200) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const startX = box.x + box.width - EDGE_MARGIN;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: startX, y }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = startX - (distance * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
