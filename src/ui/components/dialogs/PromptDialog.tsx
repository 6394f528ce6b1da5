import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { describeError, type ErrorMessages } from "../feedback/describeError";
import { FormTextField } from "../forms/FormTextField";
import type { TextFieldProps } from "../forms/TextField";
import { FormDialog } from "./FormDialog";

export interface Prompt<T> {
  readonly title: string;
  readonly field: TextFieldProps;
  readonly initialText?: string;
  /** Parses the text; its messages are shown beside the field. */
  readonly schema: z.ZodType<T, string>;
  readonly confirmLabel: string;
  /** Runs before the dialog closes. When it rejects, the dialog stays open with the text and the error. */
  readonly onSubmit?: (value: T) => Promise<unknown>;
  readonly errorMessages?: ErrorMessages;
}

interface PromptDialogProps<T> extends Prompt<T> {
  readonly onClose: (value: T | null) => void;
}

export function PromptDialog<T>(props: PromptDialogProps<T>): ReactElement {
  const { title, field, initialText = "", schema, confirmLabel, onSubmit, errorMessages, onClose } = props;
  const formSchema = z.object({ text: schema }) as z.ZodType<{ text: T }, { text: string }>;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText },
  });
  const { isDirty, isSubmitting } = formState;

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit?.(text);
      onClose(text);
    } catch (error) {
      setError("text", { message: describeError(error, errorMessages) });
    }
  });

  return (
    <FormDialog
      title={title}
      confirmLabel={confirmLabel}
      isDirty={isDirty}
      isBusy={isSubmitting}
      onSubmit={submitText}
      onCancel={() => onClose(null)}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        {...field}
        control={control}
        name="text"
        onSubmitEditing={() => !isSubmitting && void submitText()}
      />
    </FormDialog>
  );
}
