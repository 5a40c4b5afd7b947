import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppStoreName } from '../../hooks/premium/useAppStoreName';
import { useBillingActions } from '../../hooks/premium/useBillingActions';
import { usePrice } from '../../hooks/premium/usePrice';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { BottomBar, ButtonRow, Text, type ButtonProps } from '../common';

export function PurchaseBar(): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const appStoreName = useAppStoreName();
  const { price, loadPrice } = usePrice();
  const { runningAction, purchasePremium, restorePurchase } =
    useBillingActions();
  const isDisabled = runningAction !== undefined;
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
        <ButtonRow
          buttons={[
            {
              variant: 'tinted',
              label: t('premium.restore'),
              isBusy: runningAction === 'restorePurchase',
              isDisabled,
              onPress: restorePurchase,
            },
            { ...getPrimaryAction(), isDisabled },
          ]}
          style={isLandscape && styles.inlineButtons}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  inlineNote: { flex: 2 },
  inlineButtons: { flex: 3 },
  stackedNote: { paddingTop: spacing.xs, textAlign: 'center' },
});
