/** A phone's navigator moves the screen reader to a new page by itself. */
export function usePageFocus() {
  return undefined;
}
