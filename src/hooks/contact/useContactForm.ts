import { zodResolver } from '@hookform/resolvers/zod';
import type { UseFormReturn } from 'react-hook-form';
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
  return useDraftForm(draftKey, {
    resolver: zodResolver(contactFormSchema),
    defaultValues: createContactFormValues(initialContent),
  });
}
