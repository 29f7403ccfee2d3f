// The server writes these into CSV files, and the app shows the same words on screen.

export const LEDGER_WORDS = {
  en: {
    account: {
      cash: 'Cash',
      cardGateway: 'Card',
      cardTerminal: 'Card machine',
      wallet: 'Wallet',
      aggregator: 'Aggregator',
      discounts: 'Discounts',
      refunds: 'Refunds',
      payOuts: 'Pay-outs',
      sales: 'Sales',
      serviceCharge: 'Service charge',
      deliveryFee: 'Delivery fees',
      tax: 'Tax',
      rounding: 'Cash rounding',
      payIns: 'Pay-ins',
      cashVariance: 'Cash over or short',
      owedToGuests: 'Owed to guests',
    },
    type: {
      dineIn: 'Dine-in',
      takeaway: 'Takeaway',
      driveThru: 'Drive-thru',
      pickup: 'Pickup',
      delivery: 'Delivery',
    },
    section: {
      totals: 'Totals',
      byDay: 'By day',
      byHour: 'By hour',
      byType: 'By order type',
      byTender: 'By tender',
      topItems: 'Items',
      topStaff: 'Staff',
    },
    netSales: 'Net sales',
    salesColumns: ['Section', 'Name', 'Count', 'Amount', 'Currency'],
    journalColumns: ['Date', 'Branch', 'Code', 'Account', 'Debit', 'Credit', 'Currency'],
  },
  ar: {
    account: {
      cash: 'النقد',
      cardGateway: 'البطاقات',
      cardTerminal: 'جهاز البطاقات',
      wallet: 'المحفظة',
      aggregator: 'منصات التوصيل',
      discounts: 'الخصومات',
      refunds: 'المبالغ المستردة',
      payOuts: 'السحوبات',
      sales: 'المبيعات',
      serviceCharge: 'رسوم الخدمة',
      deliveryFee: 'رسوم التوصيل',
      tax: 'الضريبة',
      rounding: 'تقريب النقد',
      payIns: 'الإيداعات',
      cashVariance: 'عجز النقد وزيادته',
      owedToGuests: 'مستحقات العملاء',
    },
    type: {
      dineIn: 'محلي',
      takeaway: 'سفري',
      driveThru: 'سيارات',
      pickup: 'استلام',
      delivery: 'توصيل',
    },
    section: {
      totals: 'الإجماليات',
      byDay: 'حسب اليوم',
      byHour: 'حسب الساعة',
      byType: 'حسب نوع الطلب',
      byTender: 'حسب طريقة الدفع',
      topItems: 'الأصناف',
      topStaff: 'الموظفون',
    },
    netSales: 'صافي المبيعات',
    salesColumns: ['القسم', 'الاسم', 'العدد', 'المبلغ', 'العملة'],
    journalColumns: ['التاريخ', 'الفرع', 'الرمز', 'الحساب', 'مدين', 'دائن', 'العملة'],
  },
};

/** A journal account's name. Tax accounts carry their rate, as in `tax:5`. */
export function accountName(account, language) {
  const [kind, percent] = account.split(':');
  const name = LEDGER_WORDS[language].account[kind];
  return percent ? `${name} ${percent}%` : name;
}
