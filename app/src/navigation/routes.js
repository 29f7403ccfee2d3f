import { lazyScreen } from './lazyScreen';

/** A tab shows to whoever holds one of its rights. An unpaired device lacks those that need a till. */
export const TABS = [
  {
    name: 'Orders',
    icon: 'receipt',
    needsTill: true,
    rights: ['orders.take'],
    screen: lazyScreen(() => import('../screens/board/OrderBoard')),
  },
  {
    name: 'Tables',
    icon: 'grid',
    needsTill: true,
    rights: ['tables.use'],
    screen: lazyScreen(() => import('../screens/tables/TableMap')),
  },
  {
    name: 'Kitchen',
    icon: 'flame',
    needsTill: true,
    rights: ['kitchen.bump'],
    screen: lazyScreen(() => import('../screens/kitchen/KitchenDisplay')),
  },
  {
    name: 'Deliveries',
    icon: 'bicycle',
    needsTill: true,
    rights: ['deliveries.dispatch'],
    screen: lazyScreen(() => import('../screens/deliveries/DeliveryList')),
  },
  {
    name: 'Customers',
    icon: 'people',
    rights: ['customers.manage'],
    screen: lazyScreen(() => import('../screens/customers/CustomerList')),
  },
  {
    name: 'Reports',
    icon: 'stats-chart',
    rights: ['reports.view'],
    screen: lazyScreen(() => import('../screens/reports/SalesReports')),
  },
  {
    name: 'Manage',
    icon: 'settings',
    rights: ['promotions.edit', 'cash.operate', 'drivers.edit'],
    screen: lazyScreen(() => import('../screens/manage/BackOffice')),
  },
];

export const PAGES = [
  // It redraws little, and waking it after every receipt would cost more than leaving it awake.
  {
    name: 'OrderEditor',
    staysAwake: true,
    screen: lazyScreen(() => import('../screens/editor/OrderEditor')),
  },
  { name: 'Payment', screen: lazyScreen(() => import('../screens/payment/TakePayment')) },
  { name: 'Receipt', screen: lazyScreen(() => import('../screens/payment/ReceiptStep')) },
  { name: 'OrderDetail', screen: lazyScreen(() => import('../screens/history/OrderDetail')) },
  { name: 'Review', screen: lazyScreen(() => import('../screens/review/NeedsReview')) },
];

// A screen that fails here is fetched again, with a message, when it is opened.
const preload = ({ screen }) => screen.preload().catch(() => {});

export const preloadTab = (tabName) => preload(TABS.find(({ name }) => name === tabName) ?? TABS[0]);

/** Fetches every screen, the selling ones first, so that none is missing when the connection drops. */
export async function preloadScreens() {
  for (const route of [TABS[0], ...PAGES, ...TABS.slice(1)]) await preload(route);
}
