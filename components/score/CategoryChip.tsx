import mapValues from "lodash/mapValues";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { categoryColors, colors, radius } from "@/constants/theme";
import type { Category } from "@/types/scoring";
import { categoryLabel } from "@/utils/scoring/wording";

interface Props {
  category: Category | null;
  testID?: string;
}

export function CategoryChip({ category, testID }: Props): ReactNode {
  return (
    <View style={[styles.chip, category && fills[category]]}>
      <AppText testID={testID} variant="noteStrong" tone={category ? "onPrimary" : "secondary"}>
        {categoryLabel(category)}
      </AppText>
    </View>
  );
}

const fills = StyleSheet.create(
  mapValues(categoryColors, (backgroundColor) => ({ backgroundColor })),
);

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
    backgroundColor: colors.divider,
  },
});
