export default {
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'Past orders and reports stay as they are.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirm: 'Discard',
  },
  checkFields: 'Check the fields in red.',
  choosePicture: 'Choose a picture',
  noMatchesHint: 'Try fewer letters or another spelling.',
  outOfDate: 'This list may be out of date. {{cause}}',
};
