/** Store product ids, in the order that the paywall lists them. */
export const PRODUCT_IDS = {
  annual: 'app.pourbook.pro.annual',
  monthly: 'app.pourbook.pro.monthly',
  lifetime: 'app.pourbook.pro.lifetime',
};

export const PLANS = {
  [PRODUCT_IDS.annual]: {
    label: 'Annual',
    billingLabel: 'Billed once a year',
    accessLabel: 'Annual plan',
    period: 'year',
  },
  [PRODUCT_IDS.monthly]: {
    label: 'Monthly',
    billingLabel: 'Billed every month',
    accessLabel: 'Monthly plan',
    period: 'month',
  },
  [PRODUCT_IDS.lifetime]: {
    label: 'Lifetime',
    billingLabel: 'Pay once',
    accessLabel: 'Lifetime access',
    period: null,
  },
};
