export const STATUS_LABELS = {
  poured: 'Poured',
  curing: 'Curing',
  testing: 'Testing',
  complete: 'Complete',
};

export const MELT_POOL_LABELS = {
  none: 'None',
  partial: 'Partial',
  full: 'Full',
  tunneling: 'Tunneling',
};

export const FLAME_LABELS = {
  steady: 'Steady',
  flickering: 'Flickering',
  mushrooming: 'Mushrooming',
  drowning: 'Drowning',
  tooTall: 'Too tall',
};

export const SOOT_LABELS = {none: 'None', light: 'Light', heavy: 'Heavy'};

export const HOT_THROW_SCORES = [0, 1, 2, 3, 4, 5];
