/** On a phone, every way out of a page goes through the navigator. */
export function useBrowserExits() {}
