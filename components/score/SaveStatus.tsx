import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { glyphOf, Icon } from "@/components/ui/Icon";
import { LiveText } from "@/components/ui/LiveText";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/theme";
import { useEditor } from "@/hooks/useEditor";

const LOOKS = {
  saved: { text: "Saved", icon: "checkmark-circle" },
  saving: { text: "Saving…", icon: "ellipse-outline" },
  failed: { text: "Not saved", icon: "alert-circle" },
} as const;

export function SaveStatus(): ReactNode {
  const { saveState } = useEditor();
  const failed = useStore(saveState, ({ kind }) => kind === "failed");
  return (
    <View style={styles.status}>
      <AppText testID="save-state" variant="note" tone={failed ? "error" : "secondary"}>
        <LiveText store={saveState} read={({ kind }) => LOOKS[kind].text} />
      </AppText>
      <Icon
        name={<LiveText store={saveState} read={({ kind }) => glyphOf(LOOKS[kind].icon)} />}
        size={16}
        tone={failed ? "error" : "accent"}
      />
    </View>
  );
}

export function SaveFailure(): ReactNode {
  const cause = useStore(useEditor().saveState, (state) => state.kind === "failed" && state.cause);
  return <Notice testID="save-failure" kind="error" text={cause ? `${cause} Retrying…` : null} />;
}

const styles = StyleSheet.create({
  // Wide enough for "Saving…", so that the ladder holds still.
  status: {
    minWidth: 82,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
});
