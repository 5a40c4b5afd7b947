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
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';

type DraftFormOptions<Values extends FieldValues, Output> = {
  resolver: Resolver<Values, unknown, Output>;
  defaultValues: Values;
};

/**
 * A `useForm` whose input survives a kill: it returns when the form with the same
 * `draftKey` next opens. Closing the form, saved or not, removes the draft.
 */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  { resolver, defaultValues }: DraftFormOptions<Values, Output>,
): UseFormReturn<Values, unknown, Output> {
  const { lifecycle } = useServices();
  const { formDraft } = useStores();
  const [initialValues] = useState(defaultValues);
  const [formControl] = useState(() => {
    const control = createFormControl({
      resolver,
      defaultValues: defaultValues as DefaultValues<Values>,
    });
    control.reset(
      { ...defaultValues, ...formDraft.getDraft(draftKey) },
      { keepDefaultValues: true },
    );
    return control.formControl;
  });

  useEffect(() => {
    const unsubscribe = formControl.subscribe({
      formState: { values: true },
      callback({ values }) {
        const changes = pickBy(
          values,
          (value, name) => !isEqual(value, initialValues[name]),
        );
        // react-hook-form mutates nested values in place.
        formDraft.setDraft(draftKey, cloneDeep(changes));
      },
    });
    return () => {
      unsubscribe();
      // An unmount in the background is Android destroying the activity.
      if (lifecycle.getState() !== 'background') {
        formDraft.setDraft(draftKey, {});
      }
    };
  }, [draftKey, formControl, formDraft, initialValues, lifecycle]);

  return useForm({ formControl, resolver });
}
