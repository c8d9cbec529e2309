import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/components/text-field/TextField";
import type { WordFormValues } from "@/domain/wordForm";
import type { WordFormApi } from "@/hooks/useWordForm";

import { useInputErrorText } from "./useInputErrorText";

type FormTextFieldProps = Omit<TextFieldProps, "label"> & {
  form: WordFormApi;
  name: "english" | "turkish" | "example" | "exampleTurkish";
  /** The field that the return key moves to. */
  nextName?: keyof WordFormValues;
  lengthLimit: number;
};

export function FormTextField({
  form,
  name,
  nextName,
  lengthLimit,
  ...fieldProps
}: FormTextFieldProps) {
  const { t } = useTranslation();
  const getErrorText = useInputErrorText();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      label={t(`form.fields.${name}`)}
      value={value}
      error={getErrorText(fieldState.error?.message, value, lengthLimit)}
      onChangeText={onChange}
      onBlur={onBlur}
      enterKeyHint={nextName ? "next" : "done"}
      submitBehavior={nextName ? "submit" : "blurAndSubmit"}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...fieldProps}
    />
  );
}
