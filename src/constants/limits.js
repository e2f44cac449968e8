export const FREE_RECORD_LIMITS = {material: 5, recipe: 2};
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 10000;
export const MAX_RECIPE_ITEMS = 50;
export const MAX_CANDLE_COUNT = 10000;
export const DEFAULT_CANDLE_COUNT = 12;
export const DEFAULT_CURE_DAYS = 14;
