// Prices are in thousandths of a Kuwaiti dinar. A dish's `stock` names what one portion uses, and how much.

export const STATIONS = [
  { name: 'Grill', nameAr: 'الشواية' },
  { name: 'Cold', nameAr: 'البارد' },
  { name: 'Drinks', nameAr: 'المشروبات' },
];

const option = (name, nameAr, price = 0, stock = undefined) => ({ name, nameAr, price, stock });

export const CHOICES = {
  size: {
    name: 'Size',
    nameAr: 'الحجم',
    min: 1,
    max: 1,
    options: [option('Regular', 'عادي'), option('Large', 'كبير', 250)],
  },
  extras: {
    name: 'Extras',
    nameAr: 'إضافات',
    min: 0,
    max: 3,
    options: [
      option('Cheese', 'جبن', 150, ['Cheese', '0.02']),
      option('Extra garlic', 'ثوم إضافي', 100),
      option('No onion', 'بدون بصل'),
      option('No pickles', 'بدون مخلل'),
    ],
  },
  cooking: {
    name: 'Cooking',
    nameAr: 'درجة الاستواء',
    min: 0,
    max: 1,
    options: [option('Medium', 'متوسط'), option('Well done', 'مستوٍ تمامًا')],
  },
  sugar: {
    name: 'Sugar',
    nameAr: 'السكر',
    min: 0,
    max: 1,
    options: [option('Less sugar', 'سكر قليل'), option('No sugar', 'بدون سكر')],
  },
};

const dish = (name, nameAr, price, rest) => ({ name, nameAr, price, ...rest });

export const SECTIONS = [
  {
    name: 'Sandwiches',
    nameAr: 'ساندويتشات',
    icon: 'fast-food',
    station: 'Grill',
    dishes: [
      dish('Chicken burger', 'برجر دجاج', 2000, { choices: ['size', 'extras'], stock: ['Burger buns', '1'] }),
      dish('Beef burger', 'برجر لحم', 2500, { choices: ['size', 'extras'], stock: ['Burger buns', '1'] }),
      dish('Chicken shawarma', 'شاورما دجاج', 950, { stock: ['Chicken', '0.12'] }),
      dish('Beef shawarma', 'شاورما لحم', 1250, { choices: ['extras'], stock: ['Beef', '0.12'] }),
      dish('Falafel wrap', 'راب فلافل', 750, { stock: ['Chickpeas', '0.08'] }),
    ],
  },
  {
    name: 'Mains',
    nameAr: 'أطباق رئيسية',
    icon: 'flame',
    station: 'Grill',
    dishes: [
      dish('Chicken machboos', 'مجبوس دجاج', 3250, { stock: ['Chicken', '0.35'] }),
      dish('Lamb machboos', 'مجبوس لحم', 4500, { stock: ['Lamb shanks', '1'] }),
      dish('Mixed grill', 'مشاوي مشكلة', 5250, { choices: ['cooking'], stock: ['Beef', '0.3'] }),
      dish('Shish tawook', 'شيش طاووق', 3000, { stock: ['Chicken', '0.25'] }),
      dish('Grilled hamour', 'هامور مشوي', 6500, { stock: ['Hamour fillets', '1'] }),
    ],
  },
  {
    name: 'Starters',
    nameAr: 'مقبلات',
    icon: 'leaf',
    station: 'Cold',
    dishes: [
      dish('Fattoush', 'فتوش', 1500),
      dish('Tabbouleh', 'تبولة', 1500),
      dish('Hummus', 'حمص', 1000, { stock: ['Chickpeas', '0.1'] }),
      dish('Lentil soup', 'شوربة عدس', 1000, { station: 'Grill' }),
      dish('Fries', 'بطاطا مقلية', 750, { station: 'Grill', stock: ['Potatoes', '0.2'] }),
    ],
  },
  {
    name: 'Drinks',
    nameAr: 'مشروبات',
    icon: 'cafe',
    station: 'Drinks',
    dishes: [
      dish('Karak tea', 'شاي كرك', 350),
      dish('Arabic coffee', 'قهوة عربية', 900),
      dish('Lemon mint', 'ليمون بالنعناع', 1250, { choices: ['sugar'] }),
      dish('Orange juice', 'عصير برتقال', 1250, { stock: ['Oranges', '0.5'] }),
      dish('Water', 'ماء', 250, { station: null, barcode: '2000000000015', stock: ['Water bottles', '1'] }),
    ],
  },
  {
    name: 'Desserts',
    nameAr: 'حلويات',
    icon: 'ice-cream',
    station: 'Cold',
    dishes: [
      dish('Kunafa', 'كنافة', 1750, { stock: ['Cheese', '0.06'] }),
      dish('Luqaimat', 'لقيمات', 1250),
      dish('Umm Ali', 'أم علي', 1500),
      dish('Date cake', 'كيكة التمر', 1500, { barcode: '2000000000022' }),
      dish('Ice cream', 'آيس كريم', 1000),
    ],
  },
];
