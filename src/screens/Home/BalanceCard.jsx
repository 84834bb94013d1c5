import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AmountText } from '../../components/text/AmountText';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { LedgerSpinner } from '../../components/feedback/LedgerSpinner';
import { Card } from '../../components/layout/Card';
import { Flag } from '../../components/graphics/Flag';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/text/Text';
import { preferencesChanged, selectIsBalanceHidden } from '../../features/preferencesSlice';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

function SecondaryAmount({ label, amount }) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-1.5">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="caption" weight="semibold" isNumeric>
        {amount}
      </Text>
    </View>
  );
}

export function BalanceCard({ home: { audAvailable, audLocked, audInOrders, totalValueAud } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isHidden = useSelector(selectIsBalanceHidden);
  // With icons, the two buttons do not fit side by side on a narrow screen.
  const hasButtonIcons = !useIsNarrowScreen();
  const formatBalance = useBalanceFormatter();
  const audInTransit = new Big(audLocked).minus(audInOrders);

  return (
    <Card className="gap-1">
      <View className="min-h-5 flex-row items-center gap-2">
        <Flag countryCode="AU" size={18} />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {t('home.balance.title')}
        </Text>
        <LedgerSpinner />
        <IconButton
          variant="plain"
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(isHidden ? 'home.balance.show' : 'home.balance.hide')}
          onPress={() => dispatch(preferencesChanged({ isBalanceHidden: !isHidden }))}
          className="-my-3 -mr-3"
        />
      </View>
      <AmountText isFractionMuted text={formatBalance(audAvailable, 'AUD')} />
      <View className="mb-3 flex-row flex-wrap gap-x-4">
        <SecondaryAmount
          label={t('home.balance.totalAssets')}
          amount={formatBalance(totalValueAud, 'AUD')}
        />
        {new Big(audInOrders).gt(0) ? (
          <SecondaryAmount
            label={t('home.balance.inOrders')}
            amount={formatBalance(audInOrders, 'AUD')}
          />
        ) : null}
        {audInTransit.gt(0) ? (
          <SecondaryAmount
            label={t('home.balance.inTransit')}
            amount={formatBalance(audInTransit, 'AUD')}
          />
        ) : null}
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="contrast"
          icon={hasButtonIcons ? 'add' : null}
          label={t('common.fundWallet')}
          onPress={() => navigation.navigate('FundWallet')}
        />
        <Button
          isCompact
          variant="muted"
          icon={hasButtonIcons ? 'arrow-up' : null}
          label={t('withdrawals.title')}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </ButtonRow>
    </Card>
  );
}
