import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "./Chip";
import { layout } from "./layout";

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  /** Part of each chip's test id. */
  name: string;
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChoose: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>(props: Props<Value>): ReactNode {
  const { name, label, options, value, onChoose } = props;
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <OptionChip
          key={option.value}
          {...option}
          name={name}
          chosen={option.value === value}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

// Apart from the group, so that a choice redraws only the chips that it changes.
function OptionChip<Value extends string | number>(
  props: Option<Value> & Pick<Props<Value>, "name" | "onChoose"> & { chosen: boolean },
): ReactNode {
  const { name, value, label, detail, chosen, onChoose } = props;
  return (
    <Chip
      testID={`choice-${name}-${value}`}
      label={label}
      detail={detail}
      chosen={chosen}
      onPress={() => onChoose(value)}
    />
  );
}
