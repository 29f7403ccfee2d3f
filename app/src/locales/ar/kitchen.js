export default {
  empty: { title: 'لا شيء للتحضير', message: 'تظهر التذاكر هنا فور إرسال الطلب من الكاشير.' },
  table: 'طاولة {{label}}',
  pickupAt: 'استلام {{time}}',
  toMake: 'المطلوب تحضيره',
  printed: 'طُبعت أيضًا',
  recall: 'تراجع',
  mute: 'كتم الصوت',
  unmute: 'تشغيل الصوت',
  tapForSound: 'اضغط لتفعيل الصوت',
  mark: { added: 'إضافة', cancelled: 'ملغى', ready: 'جاهز', whole: 'الطلب جاهز' },
  action: { pending: 'ابدأ', preparing: 'جاهز', ready: 'تم التقديم', cancelled: 'عُلم' },
};
