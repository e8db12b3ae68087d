/** A phone cannot ask before the app is closed. */
export const askBeforeClosing =
  (_hasUnsaved: () => boolean): (() => void) =>
  () => {};
