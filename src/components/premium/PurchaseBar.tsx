import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppStoreName } from '../../hooks/premium/useAppStoreName';
import { useBillingActions } from '../../hooks/premium/useBillingActions';
import { usePrice } from '../../hooks/premium/usePrice';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { BottomBar, Button, Text, type ButtonProps } from '../common';

export function PurchaseBar(): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const appStoreName = useAppStoreName();
  const { price, loadPrice } = usePrice();
  const { runningAction, purchasePremium, restorePurchase } =
    useBillingActions();
  const noteStyle = isLandscape ? styles.inlineNote : styles.stackedNote;

  function getPrimaryAction(): ButtonProps {
    if (!price) {
      return {
        label: t('premium.loadingPrice'),
        isBusy: true,
        onPress: loadPrice,
      };
    }
    if (price.status !== 'loaded') {
      return { label: t('common.retry'), icon: 'refresh', onPress: loadPrice };
    }
    return {
      label: t('premium.unlockFor', { price: price.localizedPrice }),
      icon: 'sparkles',
      isBusy: runningAction === 'purchasePremium',
      onPress: purchasePremium,
    };
  }

  return (
    <BottomBar>
      <View style={[styles.content, isLandscape && styles.inline]}>
        {price && price.status !== 'loaded' ? (
          <Text role="alert" variant="caption" color="danger" style={noteStyle}>
            {t(`premium.results.${price.status}`, { store: appStoreName })}
          </Text>
        ) : (
          <Text variant="caption" color="textMuted" style={noteStyle}>
            {t('premium.terms')}
          </Text>
        )}
        <Button
          {...getPrimaryAction()}
          isDisabled={runningAction !== undefined}
        />
        <Button
          variant="link"
          label={t('premium.restore')}
          isBusy={runningAction === 'restorePurchase'}
          isDisabled={runningAction !== undefined}
          onPress={restorePurchase}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineNote: { flex: 1 },
  stackedNote: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    textAlign: 'center',
  },
});
