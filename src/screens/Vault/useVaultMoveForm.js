import Big from 'big.js';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAmountField } from '../../hooks/useAmountField';

export const DIRECTIONS = ['deposit', 'withdrawal'];

/** Replaces missing or invalid route `params`. The default asset is the first with a balance. */
function getDefaultValues({ params, assets, balancesByDirection }) {
  const direction = DIRECTIONS.includes(params?.direction) ? params.direction : 'deposit';
  const fundedAsset = assets.find((code) => new Big(balancesByDirection[direction][code]).gt(0));
  const asset = assets.includes(params?.asset) ? params.asset : fundedAsset;
  return { direction, asset: asset ?? assets[0], amount: '' };
}

/** Holds a draft move. `sourceBalances` are those of the account that it draws on, by asset. */
export function useVaultMoveForm({ vault, walletBalances, params }) {
  const assets = vault.items.map((item) => item.asset);
  const balancesByDirection = {
    deposit: walletBalances,
    withdrawal: Object.fromEntries(vault.items.map((item) => [item.asset, item.balance])),
  };
  const { control, reset } = useForm({
    defaultValues: getDefaultValues({ params, assets, balancesByDirection }),
  });
  const { direction, asset } = useWatch({ control });
  const amount = useAmountField({ control, name: 'amount', currency: asset });
  const move = useMemo(
    () => ({ direction, asset, amount: amount.value }),
    [direction, asset, amount.value],
  );

  const sourceBalances = balancesByDirection[direction];
  const position = vault.items.find((item) => item.asset === asset);
  const moveAmount = new Big(amount.value ?? 0);
  const isInsufficient = moveAmount.gt(sourceBalances[asset]);
  const balanceChange = direction === 'deposit' ? moveAmount : moveAmount.neg();

  return {
    direction,
    assets,
    asset,
    amount,
    move,
    sourceBalances,
    hasBalance: new Big(sourceBalances[asset]).gt(0),
    isInsufficient,
    isEmpty: moveAmount.eq(0),
    aprPct: position.aprPct,
    isZeroRate: new Big(position.aprPct).eq(0),
    newVaultBalance: new Big(position.balance).plus(isInsufficient ? 0 : balanceChange),
    changeSelection: (changes) => reset({ direction, asset, ...changes, amount: '' }),
  };
}
