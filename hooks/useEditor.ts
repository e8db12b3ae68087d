import { createContext, use } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/services/database/connection";
import { type EditorSession, type Entries, openEditorSession } from "@/services/editorSession";
import { createPositionEntry, type PositionEntry } from "@/services/positionEntry";
import { createShrubBeltEntry, type ShrubBeltEntry } from "@/services/shrubBeltEntry";
import type { Assessment, FieldId, Step } from "@/types/assessment";
import { stepOfField } from "@/utils/completion";

/** Where the user is in the form. None of it is stored. */
export interface Place {
  step: Step;
  /** The field that should scroll into view and take the focus. */
  wanted: FieldId | null;
  /** The field being typed in or stepped. */
  active: FieldId | null;
}

export interface Editor extends EditorSession {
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
    place,
    shrubBelt: createShrubBeltEntry(session),
    position: createPositionEntry(session),
    goToStep: (step) => place.setState({ step, wanted: null, active: null }),
    goToField: (field) => place.setState({ step: stepOfField(field), wanted: field }),
  };
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error("This component belongs inside the Editor");
  return editor;
}

/** Redraws only when the selected value changes, which is what keeps typing fast. */
export const useEntries = <T>(select: (entries: Entries) => T): T =>
  useStore(useEditor().entries, select);

export const usePlace = <T>(select: (place: Place) => T): T => useStore(useEditor().place, select);
