import { createContext, use } from "react";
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

/** The same, one frame late. Not for what is typed in, tapped or decided on. */
export const useTrailingEntries = <T>(select: (entries: Entries) => T): T =>
  useStore(useEditor().trailingEntries, select);

export const usePlace = <T>(select: (place: Place) => T): T => useStore(useEditor().place, select);
