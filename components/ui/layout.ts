import { StyleSheet } from "react-native";
import { MAX_CONTENT_WIDTH, space } from "@/constants/theme";

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  stack: { gap: space.sm },
  centred: { alignItems: "center", justifyContent: "center" },
  centredText: { textAlign: "center" },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  page: { padding: space.md, gap: space.md },
});
