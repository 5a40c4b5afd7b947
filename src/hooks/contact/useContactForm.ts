import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  contactFormSchema,
  createContactFormValues,
  type ContactFormValues,
} from '../../domain/contact/form';
import type { ContactContent } from '../../types/contact';
import { useDraftForm } from '../useDraftForm';

export type ContactForm = UseFormReturn<
  ContactFormValues,
  unknown,
  ContactContent
>;

/** The form of `ContactFields`. It submits the normalized content of a contact. */
export function useContactForm(
  draftKey: string,
  initialContent?: Partial<ContactContent>,
): ContactForm {
  const form = useDraftForm(draftKey, {
    resolver: zodResolver(contactFormSchema),
    defaultValues: createContactFormValues(initialContent),
  });
  const { control, trigger } = form;
  const { isSubmitted } = form.formState;
  const emails = useWatch({ control, name: 'emails' });

  // An e-mail address also resolves the channelRequired error of the first phone field.
  useEffect(() => {
    if (isSubmitted) {
      void trigger('phones.0.value');
    }
  }, [emails, isSubmitted, trigger]);

  return form;
}
