import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { accents } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useBillingActions } from '../../hooks/premium/useBillingActions';
import { useSetting } from '../../hooks/useSetting';
import { IconBadge, ListRow } from '../common';
import { EditMenuRow } from './EditMenuRow';

export function PremiumSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isPremium = useSetting('premium');
  const { runningAction, restorePurchase } = useBillingActions();
  const isRestoring = runningAction === 'restorePurchase';
  return (
    <>
      <EditMenuRow />
      {!isPremium && (
        <ListRow
          leading={<IconBadge icon="lock-open" accent={accents.indigo} />}
          title={t('premium.unlock')}
          titleColor="primary"
          subtitle={t('premium.terms')}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
      <ListRow
        leading={<IconBadge icon="sparkles" accent={accents.amber} />}
        title={t('premium.restorePurchase')}
        aria-busy={isRestoring}
        trailing={
          isRestoring ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : undefined
        }
        onPress={restorePurchase}
      />
    </>
  );
}
