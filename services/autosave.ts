import { describeFailure } from "@/utils/failures";

const RETRY_MS = 1500;

export type SaveState = { kind: "saved" | "saving" } | { kind: "failed"; cause: string };

export interface Autosave<T> {
  /** Starts a write at once. Values that arrive during it fold into the next. */
  submit(value: T): void;
  /** Tries now, and tells whether the latest value is committed. */
  flush(): Promise<boolean>;
  /** Gives up retrying. A write under way still finishes. */
  stop(): void;
}

export function createAutosave<T>(
  initial: T,
  write: (next: T, stored: T) => Promise<void>,
  report: (state: SaveState) => void,
): Autosave<T> {
  let stored = initial;
  let latest = initial;
  let writing: Promise<boolean> | null = null;
  let failed = false;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeUntilCurrent(): Promise<boolean> {
    clearTimeout(retry);
    let attempted: T;
    do {
      attempted = latest;
      try {
        await write(attempted, stored);
        stored = attempted;
        failed = false;
      } catch (failure) {
        failed = true;
        report({ kind: "failed", cause: describeFailure(failure) });
      }
    } while (attempted !== latest);

    writing = null;
    if (!failed) report({ kind: "saved" });
    else if (!stopped) retry = setTimeout(flush, RETRY_MS);
    return !failed;
  }

  function flush(): Promise<boolean> {
    if (!writing && stored === latest && !failed) return Promise.resolve(true);
    return (writing ??= writeUntilCurrent());
  }

  return {
    submit(value) {
      latest = value;
      // "Not saved" stays up until a write succeeds.
      if (!failed) report({ kind: "saving" });
      void flush();
    },
    flush,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
