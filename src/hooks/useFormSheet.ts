import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useModal, type ModalController } from './useModal';
import { useSubmitOnce } from './useSubmitOnce';

export type FormSheetController = {
  modal: ModalController;
  isDirty: boolean;
  submitForm: () => void;
};

type FormSheetCallbacks<Output> = {
  onSubmit: (values: Output) => void;
  onClosed: () => void;
};

/** Connects a form to a `FormSheet`. Valid input is submitted at most once, and closes the sheet. */
export function useFormSheet<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { onSubmit, onClosed }: FormSheetCallbacks<Output>,
): FormSheetController {
  const modal = useModal(onClosed);
  const submitForm = useSubmitOnce(form, values => {
    onSubmit(values);
    modal.closeModal();
  });
  return { modal, isDirty: form.formState.isDirty, submitForm };
}
