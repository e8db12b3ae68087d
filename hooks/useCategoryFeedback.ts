import * as Haptics from "expo-haptics";
import noop from "lodash/noop";
import { useEffect } from "react";
import { announce } from "@/services/announce";
import type { Editor } from "@/services/editor";
import { MAX_SCORE } from "@/utils/scoring/bands";
import { categoryLabel } from "@/utils/scoring/wording";

/** A change of category can be felt and heard, for those who are not looking at the bar. */
export function useCategoryFeedback({ trailingEntries }: Editor): void {
  useEffect(
    () =>
      trailingEntries.subscribe(({ review: { score } }, before) => {
        if (score.category === before.review.score.category) return;
        Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
        announce(`${categoryLabel(score.category)}, ${score.total} of ${MAX_SCORE} points`);
      }),
    [trailingEntries],
  );
}
