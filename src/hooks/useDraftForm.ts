import { cloneDeep, isEqual, pickBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import {
  createFormControl,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useDraft } from './useDraft';

type DraftFormOptions<Values extends FieldValues, Output> = {
  resolver: Resolver<Values, unknown, Output>;
  defaultValues: Values;
};

/** A `useForm` whose changed fields survive a kill as in `useDraft`. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  { resolver, defaultValues }: DraftFormOptions<Values, Output>,
): UseFormReturn<Values, unknown, Output> {
  const [restoredDraft, storeDraft] = useDraft(draftKey);
  const [initialValues] = useState(defaultValues);
  const [formControl] = useState(() => {
    const control = createFormControl({
      resolver,
      defaultValues: defaultValues as DefaultValues<Values>,
    });
    control.reset(
      { ...defaultValues, ...restoredDraft },
      { keepDefaultValues: true },
    );
    return control.formControl;
  });

  useEffect(
    () =>
      formControl.subscribe({
        formState: { values: true },
        callback({ values }) {
          const changes = pickBy(
            values,
            (value, name) => !isEqual(value, initialValues[name]),
          );
          // react-hook-form mutates nested values in place.
          storeDraft(cloneDeep(changes));
        },
      }),
    [formControl, initialValues, storeDraft],
  );

  const form = useForm({ formControl, resolver });
  const { isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitSuccessful) {
      storeDraft({});
    }
  }, [isSubmitSuccessful, storeDraft]);

  return form;
}
