import { createStore, type StoreApi } from "zustand/vanilla";

/** A copy of a store that catches up once the frame after a change has been drawn. */
export function trailStore<State>(source: StoreApi<State>): StoreApi<State> {
  const copy = createStore(() => source.getState());
  const catchUp = (): void => copy.setState(source.getState(), true);
  source.subscribe(() => requestAnimationFrame(() => setTimeout(catchUp)));
  return copy;
}
