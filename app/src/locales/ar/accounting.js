export default {
  side: { debit: 'مدين {{currency}}', credit: 'دائن {{currency}}' },
  earlier: 'عرض الأيام السابقة',
  empty: 'لا قيود في هذه الأيام',
  emptyHint: 'تظهر هنا المبيعات والمبالغ المستردة وحركات النقد، بقيد واحد لكل يوم.',
  errors: { too_many_days: 'يعرض دفتر اليومية 366 يومًا على الأكثر في كل مرة.' },
};
