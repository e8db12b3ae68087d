import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "@/constants/theme";
import { AppText, InFrame } from "./AppText";
import { IconButton } from "./IconButton";
import { layout } from "./layout";

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed layer over the screen. A tap beside its content, or Android's Back, closes it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <InFrame value={false}>{children}</InFrame>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface SheetProps extends OverlayProps {
  subtitle?: ReactNode;
  closeTestID?: string;
  /** Takes all the height, so that it does not jump as its content changes. */
  tall?: boolean;
}

export function Sheet(props: SheetProps): ReactNode {
  const { label, subtitle, closeTestID = "close-sheet", tall, onClose, children } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[layout.column, styles.sheet, tall && layout.fill, { paddingBottom: bottom }]}>
        <InFrame value>
          <View style={[layout.row, styles.header]}>
            <View style={layout.fill}>
              <AppText role="heading" variant="title">
                {label}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="note" tone="secondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton testID={closeTestID} icon="close" label="Close" onPress={onClose} />
          </View>
        </InFrame>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    marginTop: "auto",
    overflow: "hidden",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    padding: space.md,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
