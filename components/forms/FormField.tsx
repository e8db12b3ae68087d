import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Input, type InputProps } from "@/components/ui/Input";
import { layout } from "@/components/ui/layout";
import { useEditor, useEntries } from "@/hooks/useEditor";
import type { FieldId } from "@/types/assessment";
import { useFieldAnchor } from "./useFieldAnchor";

export interface FormFieldProps extends Omit<InputProps, "ref" | "error"> {
  field: FieldId;
  /** Drawn above the input in place of the label. */
  heading?: ReactNode;
  /** Where the keyboard's next key leads. */
  next?: FieldId;
}

/** An input of the Editor, with its label and its error. */
export function FormField({ field, heading, next, children, ...input }: FormFieldProps): ReactNode {
  const editor = useEditor();
  const error = useEntries(({ review }) => review.errors.get(field));
  const { blockRef, inputRef, onFocus, onBlur } = useFieldAnchor(field);
  return (
    <View ref={blockRef} collapsable={false} style={layout.stack}>
      {heading ?? <AppText variant="label">{input.label}</AppText>}
      <Input
        {...input}
        {...(next && {
          returnKeyType: "next",
          submitBehavior: "submit",
          // react-native-web knows only this older name.
          blurOnSubmit: false,
          onSubmitEditing: () => editor.goToField(next),
        })}
        ref={inputRef}
        error={error}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {children}
    </View>
  );
}
