import { createContext, type ReactNode, useRef, useState } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/theme";
import { layout } from "./layout";

export interface PageControl {
  /** Scrolls a block into view, and again whenever the room changes, until it is let go. */
  keepInView(block: View | null): void;
  letGo(block: View | null): void;
  /** For a child that handles drags itself. */
  lockScrolling(locked: boolean): void;
}

export const PageContext = createContext<PageControl | null>(null);

interface Props {
  /** Drawn edge to edge above the content. */
  lead?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a screen. The field in use never hides behind the keyboard or the bar. */
export function Page({ lead, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const kept = useRef<View | null>(null);
  const [locked, setLocked] = useState(false);
  const { bottom } = useSafeAreaInsets();

  function reveal(): void {
    if (!content.current) return;
    kept.current?.measureLayout(content.current, (_x, y, _width, blockHeight) => {
      const { top, height } = viewport.current;
      // A block taller than the room shows its start: the label and the input.
      const next = Math.min(y - space.xs, Math.max(top, y + blockHeight + space.sm - height));
      if (height > 0 && next !== top) scroller.current?.scrollTo({ y: next, animated: false });
    });
  }

  const control: PageControl = {
    keepInView(block) {
      kept.current = block;
      reveal();
    },
    letGo(block) {
      if (kept.current === block) kept.current = null;
    },
    lockScrolling: setLocked,
  };

  return (
    <PageContext value={control}>
      <ScrollView
        ref={scroller}
        testID="page"
        style={styles.scroller}
        tabIndex={0}
        scrollEnabled={!locked}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
        }}
        // From here on the user decides what is in view.
        onScrollBeginDrag={() => control.keepInView(null)}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          reveal();
        }}
        onContentSizeChange={reveal}
      >
        <View ref={content} collapsable={false} style={{ paddingBottom: bottom }}>
          {lead}
          <View style={[layout.column, layout.page]}>{children}</View>
        </View>
      </ScrollView>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  // As a flexbox, a browser lays all of its content out again whenever the bar changes.
  scroller: Platform.OS === "web" ? ({ display: "block" } as object) : {},
});
