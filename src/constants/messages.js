export const SAFETY_NOTICE =
  'Pourbook is for planning and recordkeeping. It doesn’t certify a formula, and it doesn’t replace your supplier’s guidance, safety testing or controlled burn tests.';

export const RETAIL_MARGIN_MESSAGE = 'Margin and fees must total under 100%';
export const WHOLESALE_MARGIN_MESSAGE = 'Wholesale margin must be under 100%';

export const REMINDER_FAILURE_MESSAGE =
  'Batch saved, but its reminders couldn’t be updated. Pourbook tries again the next time you open it.';
