import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Text,
} from '../../components/common';
import { accents, spacing } from '../../constants/theme';
import type { Strings } from '../../i18n/resources';
import type { IconName } from '../../types/icon';

type Topic = {
  name: keyof Strings['about']['topics'];
  icon: IconName;
  accent: string;
};

const NETWORK_TOPICS: Topic[] = [
  { name: 'weather', icon: 'partly-sunny', accent: accents.amber },
  { name: 'maps', icon: 'map', accent: accents.green },
  { name: 'pages', icon: 'globe', accent: accents.cyan },
  { name: 'store', icon: 'sparkles', accent: accents.violet },
  { name: 'cloud', icon: 'cloud', accent: accents.blue },
  { name: 'model', icon: 'download', accent: accents.slate },
];

const DEVICE_TOPICS: Topic[] = [
  { name: 'recognition', icon: 'scan', accent: accents.violet },
  { name: 'calendar', icon: 'calendar', accent: accents.rose },
  { name: 'files', icon: 'images', accent: accents.fuchsia },
];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  function renderTopic({ name, icon, accent }: Topic): ReactElement {
    return (
      <ListRow
        key={name}
        leading={<IconBadge icon={icon} accent={accent} />}
        title={t(`about.topics.${name}.title`)}
        subtitle={t(`about.topics.${name}.message`)}
      />
    );
  }

  return (
    <Screen title={t('settings.privacy')}>
      <ScrollContent tabIndex={0}>
        <Card style={styles.summary}>
          <IconBadge
            icon="shield-checkmark"
            accent={accents.emerald}
            size={56}
          />
          <Text role="heading" variant="title" weight="bold" align="center">
            {t('about.privacyTitle')}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {t('about.privacyMessage')}
          </Text>
        </Card>
        <SectionTitle title={t('about.networkSection')} />
        <RowGroup>{NETWORK_TOPICS.map(renderTopic)}</RowGroup>
        <SectionTitle title={t('about.deviceSection')} />
        <RowGroup>{DEVICE_TOPICS.map(renderTopic)}</RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  message: { lineHeight: 23 },
});
