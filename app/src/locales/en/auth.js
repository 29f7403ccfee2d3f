export default {
  digitsEntered_one: '{{count}} digit entered',
  digitsEntered_other: '{{count}} digits entered',
  lock: 'Lock or switch staff',
  signOut: 'Sign out',
  backOffice: 'Back office',
  approval: {
    title: 'Manager PIN',
    approve: 'Approve',
    reason: {
      void: 'A manager must approve this void.',
      refund: 'A manager must approve this refund.',
      discount: 'A manager must approve this discount.',
    },
  },
};
