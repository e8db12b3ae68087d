import { createStore, type StoreApi } from "zustand/vanilla";
import {
  addStretch,
  type BeltChange,
  clearBelt,
  type ShrubBelt,
  undoBeltChange,
} from "@/utils/shrubBelt";
import { announce } from "./announce";
import type { EditorSession } from "./editorSession";

export interface ShrubBeltState {
  /** The stretch being typed, or null while its field is closed. */
  stretch: string | null;
  refusal: string | null;
  changes: BeltChange[];
}

/** Stretches and "No shrub belt", with their undo. Only depth and length are ever stored. */
export interface ShrubBeltEntry {
  store: StoreApi<ShrubBeltState>;
  typeStretch(text: string): void;
  confirmStretch(): void;
  clear(): void;
  undo(): void;
}

export function createShrubBeltEntry(session: EditorSession): ShrubBeltEntry {
  const store = createStore<ShrubBeltState>(() => ({ stretch: null, refusal: null, changes: [] }));

  function edit(change: Partial<ShrubBelt>): void {
    session.edit(change);
    announce(`Shrub belt length ${session.current().shrubBeltLengthM || "blank"}`);
  }

  function apply(change: BeltChange, stretch: string | null): void {
    store.setState(({ changes }) => ({ stretch, refusal: null, changes: [...changes, change] }));
    edit(change.after);
  }

  return {
    store,
    typeStretch: (stretch) => store.setState({ stretch, refusal: null }),
    confirmStretch() {
      const outcome = addStretch(session.current(), store.getState().stretch ?? "");
      if ("refusal" in outcome) store.setState(outcome);
      else apply(outcome, "");
    },
    clear: () => apply(clearBelt(session.current()), store.getState().stretch || null),
    undo() {
      const { changes } = store.getState();
      const last = changes.at(-1);
      const reversal = last && undoBeltChange(session.current(), last);
      if (!reversal) return;
      store.setState({ refusal: null, changes: changes.slice(0, -1) });
      edit(reversal);
    },
  };
}
