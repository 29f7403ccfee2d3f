export default {
  title: 'Needs review',
  tab: { open: 'To review', resolved: 'Settled' },
  empty: { open: 'Nothing needs review', resolved: 'Nothing has been settled yet' },
  emptyHint: 'Refused changes, and payments that need a manager, are listed here.',
  reason: {
    cancelled_outside: 'Cancelled by the platform',
    overpaid: 'Paid twice',
    paid_after_void: 'Paid after it was voided',
    payment_unconfirmed: 'Card payment not confirmed',
    refund_unconfirmed: 'Card refund not confirmed',
    refund_failed: 'Card refund failed',
    price_changed: 'Sold at another price',
    rate_changed: 'Taken at another rate',
    promotion_changed: 'Promotion had changed',
    terms_changed: 'Charges had changed',
    command_refused: 'Change refused',
    command_failed: 'Change could not be saved',
    terminal_released: 'From a released terminal',
    changes_missing: 'Changes are missing',
  },
  explain: {
    cancelled_outside:
      '{{name}} cancelled this order after it was handed over or paid here. Refund or void it if that is right.',
    overpaid: 'The order received {{amount}} more than its total. Give it back to the guest.',
    paid_after_void: '{{amount}} was taken for an order that had been voided. Give it back to the guest.',
    payment_unconfirmed: 'The gateway has not said whether it charged {{amount}}.',
    refund_unconfirmed: 'The gateway has not said whether it refunded {{amount}}.',
    refund_failed: 'A refund of {{amount}} did not go through. Try it again, or give it in cash.',
    price_changed:
      '{{name}} was sold at {{charged}}, and the menu now says {{price}}. The guest’s price stands.',
    rate_changed:
      '{{currency}} was taken at {{rate}}, and the rate is now {{current}}. The guest’s rate stands.',
    promotion_changed: 'The promotion “{{name}}” had ended or changed. The guest’s discount stands.',
    terms_changed:
      'The order used the branch’s earlier charges, cash rounding or discount limit. Its total stands.',
    command_refused: 'The server did not accept this.',
    command_failed: 'The server kept failing on this, so it was set aside.',
    terminal_released: 'This terminal had been released when it sent this, so it was not applied.',
    changes_missing:
      'After a backup was restored, this terminal no longer had its changes {{fromSeq}} to {{toSeq}}. Check its receipts and drawer.',
  },
  gone: {
    price_changed:
      '{{name}} was sold at {{charged}}, and is no longer on the menu like that. The sale stands.',
    rate_changed:
      '{{currency}} was taken at {{rate}}, and the branch no longer takes it. The payment stands.',
  },
  taxChanged: '{{name}} was sold with another tax rate than it has now. The sale stands.',
  cashIsCounted: 'The cash is counted in that terminal’s drawer.',
  changeGiven: 'change {{amount}}',
  unknownChange: 'A change of an unknown kind',
  viewOrder: 'View order',
  settleOnOrder: 'Settle on the order',
  seen: 'Accept',
  seenAll: 'Accept all price notes',
  apply: {
    button: 'Apply',
    title: 'Apply these changes?',
    message:
      'They are applied as they were made, and any items they sent show on the kitchen display. Do not apply what was already entered again.',
  },
  dismiss: {
    button: 'Dismiss',
    title: 'Dismiss this?',
    message: 'Nothing else changes. It stays under Settled, with your name.',
    note: 'What was done about it (optional)',
    confirm: 'Dismiss it',
  },
  resolution: { settled: 'Settled on the order', applied: 'Applied', dismissed: 'Closed' },
  errors: {
    review_not_applicable: 'This entry holds no change that can be applied.',
  },
};
