import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { layout } from "./layout";

interface Props {
  title: string;
  subtitle?: ReactNode;
}

/** The heading of a card or a sheet. It fills its row. */
export function TitleBlock({ title, subtitle }: Props): ReactNode {
  return (
    <View style={layout.fill}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="note" tone="secondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
