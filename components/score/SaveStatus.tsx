import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/theme";
import { useEditor } from "@/hooks/useEditor";

const LOOKS = {
  saved: { text: "Saved", icon: "checkmark-circle", iconTone: "accent" },
  saving: { text: "Saving…", icon: "ellipse-outline", iconTone: "secondary" },
  failed: { text: "Not saved", icon: "alert-circle", iconTone: "error" },
} as const;

export function SaveStatus(): ReactNode {
  const kind = useStore(useEditor().saveState, (state) => state.kind);
  const { text, icon, iconTone } = LOOKS[kind];
  return (
    <View style={styles.status}>
      <AppText testID="save-state" variant="note" tone={kind === "failed" ? "error" : "secondary"}>
        {text}
      </AppText>
      <Icon name={icon} size={16} tone={iconTone} />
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
