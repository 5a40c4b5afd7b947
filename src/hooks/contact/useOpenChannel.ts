import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { buildChannelUrl } from '../../domain/contact/links';
import type { ContactChannel } from '../../types/contact';
import { showErrorToast } from '../../utils/toast';
import { useTextActions } from '../useTextActions';

/** Returns a function that dials a number or composes a mail, and offers to copy the value if no app can. */
export function useOpenChannel(
  channel: ContactChannel,
): (value: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { copyText } = useTextActions();
  return async value => {
    if (!(await linking.openUrl(buildChannelUrl(channel, value)))) {
      showErrorToast(t(`contact.${channel}.unsupported`), {
        label: t('common.copy'),
        onPress: () => copyText(value),
      });
    }
  };
}
