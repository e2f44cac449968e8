export const PAID_RECIPE_FIELDS = [
  'laborMinutes',
  'laborRatePerHour',
  'overheadPerBatch',
  'feePct',
  'feeFixed',
  'wholesaleMarginPct',
];

const ZEROED_PAID_FIELDS = Object.fromEntries(
  PAID_RECIPE_FIELDS.map(name => [name, '0']),
);

/** Returns the recipe as calculations see it: paid fields are 0 on the free tier. */
export function applyTier(recipe, isPaidTier) {
  return isPaidTier ? recipe : {...recipe, ...ZEROED_PAID_FIELDS};
}

/** Drops the changes that the tier may not write, so stored paid values survive. */
export function omitLockedFields(changes, isPaidTier) {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([name]) => isPaidTier || !PAID_RECIPE_FIELDS.includes(name),
    ),
  );
}
