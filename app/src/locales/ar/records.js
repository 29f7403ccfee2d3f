export default {
  deleteTitle: 'هل تريد حذف {{name}}؟',
  deleteMessage: 'تبقى الطلبات والتقارير السابقة كما هي.',
  discard: {
    title: 'هل تريد تجاهل التعديلات؟',
    message: 'لم يُحفظ ما كتبته بعد.',
    confirm: 'تجاهل',
  },
  checkFields: 'راجع الحقول المحددة بالأحمر.',
  choosePicture: 'اختيار صورة',
  noMatchesHint: 'جرّب حروفًا أقل أو كتابة أخرى.',
  outOfDate: 'قد لا تكون هذه القائمة محدّثة. {{cause}}',
};
