export default {
  newOrder: 'طلب جديد',
  history: 'السجل',
  needsReview: 'للمراجعة ({{total}})',
  walkIn: 'عميل مباشر',
  line: '\u200f{{qty}}× {{name}}',
  moreLines: 'و{{more}} أخرى',
  undo: 'تراجع',
  readyNow: 'الطلب {{order}} جاهز',
  markReady: {
    action: 'تأكيد التجهيز',
    done: 'تم تجهيز الطلب {{order}}',
  },
  handOver: {
    action: 'تسليم',
    done: 'تم تسليم الطلب {{order}}',
  },
  empty: {
    title: 'لا توجد طلبات مفتوحة',
    ofType: 'لا توجد طلبات مفتوحة من هذا النوع',
    message: 'تظهر هنا الطلبات من كل الأجهزة فور تسجيلها.',
    action: 'تسجيل طلب',
  },
};
