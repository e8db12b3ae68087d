import { createContext, use, useDeferredValue } from "react";
import { useStore } from "zustand";
import type { Editor, Place } from "@/services/editor";
import type { Entries } from "@/services/editorSession";

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error("This component belongs inside the Editor");
  return editor;
}

/** Redraws only when the selected value changes, which is what keeps typing fast. */
export const useEntries = <T>(select: (entries: Entries) => T): T =>
  useStore(useEditor().entries, select);

/** For pictures of the entries. They are redrawn after the text, so they never hold the total up. */
export const useDeferredEntries = <T>(select: (entries: Entries) => T): T =>
  useDeferredValue(useEntries(select));

export const usePlace = <T>(select: (place: Place) => T): T => useStore(useEditor().place, select);
