export default {
  empty: { title: 'Nothing to make', message: 'Tickets appear here as soon as a till sends an order.' },
  table: 'Table {{label}}',
  pickupAt: 'Pickup {{time}}',
  toMake: 'To make',
  printed: 'Also on paper',
  recall: 'Recall',
  mute: 'Turn the sound off',
  unmute: 'Turn the sound on',
  tapForSound: 'Tap for sound',
  mark: { added: 'Added', cancelled: 'Cancelled', ready: 'Ready', whole: 'Order ready' },
  action: { pending: 'Start', preparing: 'Ready', ready: 'Served', cancelled: 'Got it' },
};
