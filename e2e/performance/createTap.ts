/** Returns an action that taps `control`. Finding a control runs script, so it is done beforehand. */
export async function createTap(control, widthFraction = 0.5) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return () => control.page().mouse.click(x + width * widthFraction, y + height / 2);
}
