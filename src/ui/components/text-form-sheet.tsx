import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';

import { describeWriteFailure } from '@/hooks/use-user-data';

import { playHaptic } from '../haptics';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { TextField, type TextFieldOptions } from './text-field';

interface TextFormSheetProps {
  title: string;
  field: TextFieldOptions;
  initialText: string;
  schema: z.ZodType<string, string>;
  submitLabel: string;
  /** If it rejects, the sheet stays open with the text and the cause. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A form of one text field. Closing it with unsaved text asks first. */
export function TextFormSheet({
  title,
  field,
  initialText,
  schema,
  submitLabel,
  onSave,
  onClose,
  children,
}: TextFormSheetProps): ReactNode {
  const [saveFailure, setSaveFailure] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    defaultValues: { text: initialText },
    onSubmit: ({ value }) =>
      onSave(schema.parse(value.text)).then(
        () => {
          playHaptic('success');
          onClose();
        },
        (error: unknown) => {
          playHaptic('warning');
          setSaveFailure(describeWriteFailure(error));
        },
      ),
  });

  function requestClose(): void {
    if (form.state.isDefaultValue) return onClose();
    playHaptic('warning');
    setIsConfirmingDiscard(true);
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          {isConfirmingDiscard && (
            <Banner
              message="Discard what you typed?"
              action={{ label: 'Discard', onPress: onClose }}
            />
          )}
          {saveFailure !== null && <Banner tone="danger" message={saveFailure} />}
          <Button label={submitLabel} onPress={() => void form.handleSubmit()} />
        </>
      }
    >
      {children}
      <form.Field name="text" validators={{ onChange: schema }}>
        {({ state, handleChange }) => (
          <TextField
            {...field}
            value={state.value}
            onChange={handleChange}
            error={state.meta.errors[0]?.message}
          />
        )}
      </form.Field>
    </Sheet>
  );
}
