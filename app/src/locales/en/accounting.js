export default {
  side: { debit: 'Debit {{currency}}', credit: 'Credit {{currency}}' },
  earlier: 'Show earlier days',
  empty: 'Nothing was booked on these days',
  emptyHint: 'Sales, refunds and cash movements show here, one entry a day.',
  errors: { too_many_days: 'The journal covers at most 366 days at a time.' },
};
