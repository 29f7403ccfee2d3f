import { formatAmount } from '@cloud-pos/core/money';

export const METHOD_ICONS = {
  cash: 'cash-outline',
  cardGateway: 'card-outline',
  wallet: 'wallet-outline',
  cardTerminal: 'calculator-outline',
  aggregator: 'bicycle-outline',
};

/** An amount for use inside a sentence. It names its currency unless that is `baseCurrency`. */
export const moneyText = (amount, currency, baseCurrency) =>
  currency === baseCurrency
    ? formatAmount(amount, currency)
    : `${formatAmount(amount, currency)} ${currency}`;
