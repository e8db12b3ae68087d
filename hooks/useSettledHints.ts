import debounce from "lodash/debounce";
import { useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { type Belt, findHints } from "@/utils/hints";
import { useEditor, useTrailingEntries } from "./useEditor";

// Long enough that a hint never pushes a button away between touch down and touch up.
const SETTLE_MS = 400;

/** A hint appears once the user has left its fields, and goes as soon as it no longer holds. */
export function useSettledHints(belt: Belt): string[] {
  const { entries, place } = useEditor();
  const [settled, setSettled] = useState(() =>
    findHints(belt, entries.getState().review).map(({ text }) => text),
  );

  useEffect(() => {
    const settle = debounce(() => {
      const { active } = place.getState();
      const hints = findHints(belt, entries.getState().review);
      setSettled((shown) =>
        hints
          .filter(({ text, fields }) => shown.includes(text) || !active || !fields.includes(active))
          .map(({ text }) => text),
      );
    }, SETTLE_MS);
    const subscriptions = [entries.subscribe(settle), place.subscribe(settle)];
    return () => {
      settle.cancel();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [belt, entries, place]);

  return useTrailingEntries(
    useShallow(({ review }) =>
      findHints(belt, review)
        .map(({ text }) => text)
        .filter((text) => settled.includes(text)),
    ),
  );
}
