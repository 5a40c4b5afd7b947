import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatContactText } from '../../domain/contact/text';
import { useTextActions } from '../../hooks/useTextActions';
import type { Contact } from '../../types/contact';
import { ActionSheet, type MenuAction } from '../common';

type ContactActionSheetProps = {
  contact: Contact;
  onDelete: () => void;
  onClosed: () => void;
};

export function ContactActionSheet({
  contact,
  onDelete,
  onClosed,
}: ContactActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText, shareText } = useTextActions();
  const actions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: t('contact.editContact'),
      onPress: () =>
        navigation.navigate('ContactForm', { contactId: contact.id }),
    },
    {
      icon: 'share-outline',
      label: t('common.share'),
      onPress: () => shareText(formatContactText(contact)),
    },
    {
      icon: 'copy-outline',
      label: t('common.copy'),
      onPress: () => copyText(formatContactText(contact)),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return (
    <ActionSheet title={contact.name} actions={actions} onClosed={onClosed} />
  );
}
