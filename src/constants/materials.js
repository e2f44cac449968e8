export const CATEGORIES = {
  wax: {label: 'Wax', groupLabel: 'Wax', defaultUnit: 'kg'},
  fragrance: {label: 'Fragrance', groupLabel: 'Fragrance', defaultUnit: 'g'},
  vessel: {label: 'Vessel', groupLabel: 'Vessels', defaultUnit: 'piece'},
  wick: {label: 'Wick', groupLabel: 'Wicks', defaultUnit: 'piece'},
  packaging: {
    label: 'Packaging',
    groupLabel: 'Packaging',
    defaultUnit: 'piece',
  },
  other: {label: 'Other', groupLabel: 'Other', defaultUnit: 'piece'},
};

export const PACKAGE_UNITS = ['g', 'kg', 'oz', 'lb', 'piece'];
export const WEIGHT_UNITS = ['g', 'oz'];
export const WEIGHT_ONLY_CATEGORIES = ['wax', 'fragrance'];
