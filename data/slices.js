const SLICE_MS = 8;

export const pause = () => new Promise((resolve) => setTimeout(resolve));

/** Pauses every few milliseconds, so that a long list does not hold up a scroll or a tap. */
export async function forEachInSlices(items, visit) {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < sliceEnd) continue;
    await pause();
    sliceEnd = performance.now() + SLICE_MS;
  }
}
