import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "./Chip";
import { layout } from "./layout";

interface Props<Value> {
  /** Part of each chip's test id. */
  name: string;
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | null;
  onChoose: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>(props: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={layout.wrap}>
      {props.options.map(({ value, label, detail }) => (
        <Chip
          key={value}
          testID={`choice-${props.name}-${value}`}
          label={label}
          detail={detail}
          chosen={value === props.value}
          onPress={() => props.onChoose(value)}
        />
      ))}
    </View>
  );
}
