import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStores } from '../../context/StoresContext';
import type { Contact, ContactContent } from '../../types/contact';
import { useSubmitOnce } from '../useSubmitOnce';
import { useContactForm, type ContactForm } from './useContactForm';

type ContactEditorController = {
  form: ContactForm;
  hasUnsavedInput: boolean;
  /** Saves valid input at most once, and then shows the contact. */
  submitForm: () => void;
};

/** `initialContact` is undefined for a new contact. */
export function useContactEditor(
  initialContact: Contact | undefined,
): ContactEditorController {
  const navigation = useNavigation();
  const { contacts } = useStores().collections;
  const form = useContactForm(
    `contact/${initialContact?.id ?? 'new'}`,
    initialContact,
  );
  const { isDirty } = form.formState;
  const [savedId, setSavedId] = useState<string>();

  // Navigates after the render that has cleared hasUnsavedInput, so that no dialog asks.
  useEffect(() => {
    if (savedId !== undefined) {
      navigation.dispatch(
        StackActions.popTo('ContactDetail', { contactId: savedId }),
      );
    }
  }, [navigation, savedId]);

  function saveContact(content: ContactContent): Contact {
    if (!initialContact) {
      return contacts.createRecord(content);
    }
    const storedContact = contacts.getRecord(initialContact.id);
    return storedContact && !isDirty
      ? storedContact
      : contacts.saveEdit(initialContact, content);
  }

  const submitForm = useSubmitOnce(form, content =>
    setSavedId(saveContact(content).id),
  );

  return {
    form,
    hasUnsavedInput: isDirty && savedId === undefined,
    submitForm,
  };
}
