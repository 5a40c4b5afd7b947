import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns a function that validates `form`, and calls `onSubmit` at most once. */
export function useSubmitOnce<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => void,
): () => void {
  const hasSubmittedRef = useRef(false);

  function handleValidInput(values: Output): void {
    if (!hasSubmittedRef.current) {
      hasSubmittedRef.current = true;
      onSubmit(values);
    }
  }

  return () => form.handleSubmit(handleValidInput)();
}
