export default {
  newOrder: 'New order',
  history: 'History',
  needsReview: 'Needs review ({{total}})',
  walkIn: 'Walk-in',
  line: '{{qty}}× {{name}}',
  moreLines: '+{{more}} more',
  undo: 'Undo',
  readyNow: 'Order {{order}} is ready',
  markReady: {
    action: 'Mark ready',
    done: 'Order {{order}} is marked ready',
  },
  handOver: {
    action: 'Hand over',
    done: 'Order {{order}} is handed over',
  },
  empty: {
    title: 'No open orders',
    ofType: 'No open orders of this type',
    message: 'Orders from every terminal appear here as they are taken.',
    action: 'Take an order',
  },
};
