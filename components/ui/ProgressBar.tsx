import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/constants/theme";

/** Only a picture: say its value in text beside it. */
export function ProgressBar({ percent }: { percent: number }): ReactNode {
  return (
    <View style={styles.track}>
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  filled: { flex: 1, backgroundColor: colors.accent },
});
