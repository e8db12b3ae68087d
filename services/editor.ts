import { createStore, type StoreApi } from "zustand/vanilla";
import type { Assessment, FieldId, Step } from "@/types/assessment";
import { stepOfField } from "@/utils/completion";
import type { Database } from "./database/connection";
import { type EditorSession, type Entries, openEditorSession } from "./editorSession";
import { createPositionEntry, type PositionEntry } from "./positionEntry";
import { createShrubBeltEntry, type ShrubBeltEntry } from "./shrubBeltEntry";
import { trailStore } from "./trailingStore";

/** Where the user is in the form. None of it is stored. */
export interface Place {
  step: Step;
  /** The field that should scroll into view and take the focus. */
  wanted: FieldId | null;
  /** The field being typed in or stepped. */
  active: FieldId | null;
}

/** All the state behind the Editor screen. */
export interface Editor extends EditorSession {
  /** The entries one frame late, for what explains the score and must not hold it up. */
  trailingEntries: StoreApi<Entries>;
  place: StoreApi<Place>;
  shrubBelt: ShrubBeltEntry;
  position: PositionEntry;
  goToStep(step: Step): void;
  goToField(field: FieldId): void;
}

export function createEditor(database: Database, assessment: Assessment): Editor {
  const session = openEditorSession(database, assessment);
  const place = createStore<Place>(() => ({ step: 1, wanted: null, active: null }));
  return {
    ...session,
    trailingEntries: trailStore(session.entries),
    place,
    shrubBelt: createShrubBeltEntry(session),
    position: createPositionEntry(session),
    goToStep: (step) => place.setState({ step, wanted: null, active: null }),
    goToField: (field) => place.setState({ step: stepOfField(field), wanted: field }),
  };
}
