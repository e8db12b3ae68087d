import { PARAMETERS } from "@/constants/parameters";
import type { ParameterKey } from "@/types/assessment";
import { blankParameters } from "@/utils/completion";
import { countOf } from "@/utils/text";
import { type Question, useAsk } from "./useDialog";
import { useEditor } from "./useEditor";

function questionAbout(blanks: ParameterKey[]): Question {
  const list = `Not entered: ${blanks.map((key) => PARAMETERS[key].label.toLowerCase()).join(", ")}.`;
  return blanks.includes("edgeDepthM")
    ? {
        title: "The edge depth is missing",
        message: `A category needs an edge depth. “No forest edge here” sets it to 0 and completes.\n\n${list}`,
        alternative: "Enter edge depth",
        confirm: "No forest edge here",
        cancel: "Cancel",
      }
    : {
        title: `${countOf(blanks.length, "parameter is", "parameters are")} blank`,
        message: `${list}\n\nA blank parameter earns no points.`,
        alternative: "Go to the first",
        confirm: "Complete anyway",
        cancel: "Cancel",
      };
}

/** Marks the assessment complete, after settling its blank parameters. Tells whether it did. */
export function useCompletion(): () => Promise<boolean> {
  const editor = useEditor();
  const ask = useAsk();
  return async () => {
    if (editor.current().status === "complete") return true;
    const blanks = blankParameters(editor.entries.getState().review);
    const [first] = blanks;
    const answer = first ? await ask(questionAbout(blanks)) : "confirm";
    if (first && answer === "alternative") editor.goToField(first);
    if (answer !== "confirm") return false;
    editor.edit({ status: "complete", ...(blanks.includes("edgeDepthM") && { edgeDepthM: "0" }) });
    return true;
  };
}
