import type { ReactNode } from "react";
import { type StoreApi, useStore } from "zustand";

export type Readable<State> = Omit<StoreApi<State>, "setState">;

interface Props<State> {
  store: Readable<State>;
  read: (state: State) => string | number | null;
}

/** Goes inside a text element. When it changes, no element around it is redrawn. */
export function LiveText<State>({ store, read }: Props<State>): ReactNode {
  return useStore(store, read);
}
