import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenChannel } from '../../hooks/contact/useOpenChannel';
import type { ContactChannel } from '../../types/contact';
import { ActionSheet, Button } from '../common';
import { CHANNEL_BADGES } from './channels';

type ChannelButtonProps = { channel: ContactChannel; values: string[] };

/** Calls or mails the contact. It asks which value to use when there are several. */
export function ChannelButton({
  channel,
  values,
}: ChannelButtonProps): ReactElement {
  const { t } = useTranslation();
  const openChannel = useOpenChannel(channel);
  const [isChoosing, setIsChoosing] = useState(false);
  const { icon } = CHANNEL_BADGES[channel];
  const label = t(`contact.${channel}.open`);
  return (
    <>
      <Button
        variant="tinted"
        icon={icon}
        label={label}
        isDisabled={values.length === 0}
        onPress={() =>
          values.length === 1 ? openChannel(values[0]) : setIsChoosing(true)
        }
        style={styles.button}
      />
      {isChoosing && (
        <ActionSheet
          title={label}
          actions={values.map(value => ({
            icon,
            label: value,
            onPress: () => openChannel(value),
          }))}
          onClosed={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0 },
});
