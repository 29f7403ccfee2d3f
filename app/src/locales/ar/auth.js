export default {
  digitsEntered_zero: 'لم يُدخل أي رقم',
  digitsEntered_one: 'أُدخل رقم واحد',
  digitsEntered_two: 'أُدخل رقمان',
  digitsEntered_few: 'أُدخلت {{count}} أرقام',
  digitsEntered_many: 'أُدخل {{count}} رقمًا',
  digitsEntered_other: 'أُدخل {{count}} رقم',
  lock: 'قفل أو تبديل الموظف',
  signOut: 'تسجيل الخروج',
  backOffice: 'المكتب الإداري',
  approval: {
    title: 'رمز المدير',
    approve: 'موافقة',
    reason: {
      void: 'يحتاج الإلغاء إلى موافقة مدير.',
      refund: 'يحتاج الاسترجاع إلى موافقة مدير.',
      discount: 'يحتاج هذا الخصم إلى موافقة مدير.',
    },
  },
};
