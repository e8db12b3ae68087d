import { type ReactNode, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { space } from "@/constants/theme";
import { useEditor, useEntries } from "@/hooks/useEditor";
import { describeBlockers } from "@/utils/completion";
import { Breakdown } from "./Breakdown";
import { SaveFailure, SaveStatus } from "./SaveStatus";
import { ScoreSummary } from "./ScoreSummary";

export function ScoreBar(): ReactNode {
  const { entries, trailingEntries } = useEditor();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SaveFailure />
      <Touchable
        testID="score-bar"
        accessibilityHint="Opens the points of each parameter"
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <ScoreSummary
          name="score"
          store={entries}
          trailing={trailingEntries}
          besideCategory={<Icon name="chevron-up" size={20} tone="secondary" />}
          besideLadder={<SaveStatus />}
        />
        <CompletionNote />
      </Touchable>
      {open && <BreakdownSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function CompletionNote(): ReactNode {
  const hasErrors = useEntries(({ review }) => review.errors.size > 0);
  const note = useEntries(({ assessment, review, demoted }) => {
    const blockers = describeBlockers(assessment, review);
    if (demoted) return `Draft again: ${blockers ?? "tap Complete when done"}`;
    return blockers && `To complete: ${blockers}`;
  });
  if (!note) return null;
  return (
    <AppText testID="completion-note" variant="noteStrong" tone={hasErrors ? "error" : "warning"}>
      {note}
    </AppText>
  );
}

function BreakdownSheet({ onClose }: { onClose: () => void }): ReactNode {
  const editor = useEditor();
  const review = useEntries((entries) => entries.review);
  return (
    <Sheet label="Score" subtitle="Tap a row to go to its field" onClose={onClose}>
      <ScrollView testID="breakdown" contentContainerStyle={styles.sheet}>
        <View style={styles.summary}>
          <ScoreSummary name="breakdown" store={editor.entries} />
        </View>
        <Breakdown
          review={review}
          onPick={(field) => {
            onClose();
            editor.goToField(field);
          }}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingHorizontal: space.lg },
  summary: { paddingVertical: space.sm },
});
