// A reloading page lets go of its lock a moment after the new one asks.
const RELOAD_GRACE_MS = 700;

/** Resolves once this tab alone can open the database, and holds it for the page's life. */
export async function claimDatabase(onHeldElsewhere: () => void): Promise<void> {
  const timer = setTimeout(onHeldElsewhere, RELOAD_GRACE_MS);
  await new Promise<void>((granted, refused) => {
    navigator.locks
      .request("forest-edges-database", () => {
        granted();
        return new Promise(() => {});
      })
      .catch(refused);
  }).finally(() => clearTimeout(timer));

  // expo-sqlite cannot retry, and the worker of a page that just closed may still hold the files.
  const worker = new Worker(new URL("./awaitFiles.worker", window.location.href));
  await new Promise((done) => {
    worker.onmessage = done;
    worker.onerror = done;
  });
  worker.terminate();
}
