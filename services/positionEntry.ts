import { createStore, type StoreApi } from "zustand/vanilla";
import type { Point, Position } from "@/types/assessment";
import { pointAsText } from "@/utils/coordinates";
import { isBlank } from "@/utils/text";
import type { EditorSession } from "./editorSession";
import { findPosition, type PositionFailure } from "./location";

export interface PositionState {
  searching: boolean;
  failure: PositionFailure | null;
  /** What a drag or a new fix replaced, oldest first. */
  earlier: Position[];
}

/** The three ways to set a position. It outlives the step, so a fix can arrive on another one. */
export interface PositionEntry {
  store: StoreApi<PositionState>;
  locate(): Promise<void>;
  type(field: "lat" | "lon", text: string): void;
  drag(point: Point): void;
  undo(): void;
  /** Drops the fix that is being waited for. */
  cancel(): void;
}

export function createPositionEntry(session: EditorSession): PositionEntry {
  const store = createStore<PositionState>(() => ({
    searching: false,
    failure: null,
    earlier: [],
  }));
  let search = 0;

  function cancel(): void {
    search++;
    if (store.getState().searching) store.setState({ searching: false });
  }

  function replace(position: Position): void {
    const { lat, lon, accuracyM, locationSource } = session.current();
    if (locationSource) {
      const replaced = { lat, lon, accuracyM, locationSource };
      store.setState(({ earlier }) => ({ earlier: [...earlier, replaced] }));
    }
    session.edit(position);
  }

  return {
    store,
    cancel,
    async locate() {
      const mine = ++search;
      store.setState({ searching: true, failure: null });
      const outcome = await findPosition().catch((): PositionFailure => "timeout");
      if (mine !== search) return;
      store.setState({ searching: false });
      if (typeof outcome === "string") return store.setState({ failure: outcome });
      const { point, accuracyM } = outcome;
      replace({ ...pointAsText(point), accuracyM, locationSource: "gps" });
    },
    type(field, text) {
      cancel();
      if (store.getState().earlier.length > 0) store.setState({ earlier: [] });
      const other = session.current()[field === "lat" ? "lon" : "lat"];
      session.edit({
        [field]: text,
        accuracyM: null,
        locationSource: isBlank(text + other) ? null : "manual",
      });
    },
    drag(point) {
      cancel();
      replace({ ...pointAsText(point), accuracyM: null, locationSource: "manual" });
    },
    undo() {
      const { earlier } = store.getState();
      const position = earlier.at(-1);
      if (!position) return;
      cancel();
      store.setState({ earlier: earlier.slice(0, -1) });
      session.edit(position);
    },
  };
}
