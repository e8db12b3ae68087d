/** Has the browser ask before the tab closes on unsaved work. */
export function askBeforeClosing(hasUnsaved: () => boolean): () => void {
  const guard = (event: BeforeUnloadEvent): void => {
    if (hasUnsaved()) event.preventDefault();
  };
  window.addEventListener("beforeunload", guard);
  return () => window.removeEventListener("beforeunload", guard);
}
