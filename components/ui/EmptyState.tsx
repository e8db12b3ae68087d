import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <View style={[layout.column, styles.state]}>
      <View style={[layout.centred, styles.tile]}>
        <Icon name={icon} size={36} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" style={layout.centredText}>
        {title}
      </AppText>
      <AppText tone="secondary" style={layout.centredText}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

export function Loading(): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label="Loading" />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.xl, paddingVertical: 48, gap: space.md },
  tile: {
    alignSelf: "center",
    width: 72,
    height: 72,
    borderRadius: 20,
    backgroundColor: colors.tint,
  },
});
