/** Android and browsers hand a file to another app or tab, so only iOS has a preview. */
export function FilePreview() {
  return null;
}
