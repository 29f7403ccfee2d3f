import { lazyScreen } from './lazyScreen';

const FLOOR = ['admin', 'manager', 'cashier'];

/** `needsTill` tabs are absent from the back office of an unpaired device. */
export const TABS = [
  {
    name: 'Orders',
    icon: 'receipt',
    needsTill: true,
    roles: [...FLOOR, 'dispatcher'],
    screen: lazyScreen(() => import('../screens/board/OrderBoard')),
  },
  {
    name: 'Tables',
    icon: 'grid',
    needsTill: true,
    roles: FLOOR,
    screen: lazyScreen(() => import('../screens/tables/TableMap')),
  },
  {
    name: 'Kitchen',
    icon: 'flame',
    needsTill: true,
    roles: [...FLOOR, 'kitchen'],
    screen: lazyScreen(() => import('../screens/kitchen/KitchenDisplay')),
  },
  {
    name: 'Deliveries',
    icon: 'bicycle',
    needsTill: true,
    roles: [...FLOOR, 'dispatcher'],
    screen: lazyScreen(() => import('../screens/deliveries/DeliveryList')),
  },
  {
    name: 'Customers',
    icon: 'people',
    roles: [...FLOOR, 'dispatcher'],
    screen: lazyScreen(() => import('../screens/customers/CustomerList')),
  },
  {
    name: 'Reports',
    icon: 'stats-chart',
    roles: ['admin', 'manager'],
    screen: lazyScreen(() => import('../screens/reports/SalesReports')),
  },
  {
    name: 'Manage',
    icon: 'settings',
    roles: FLOOR,
    screen: lazyScreen(() => import('../screens/manage/BackOffice')),
  },
];

export const PAGES = [
  { name: 'OrderEditor', screen: lazyScreen(() => import('../screens/editor/OrderEditor')) },
  { name: 'Payment', screen: lazyScreen(() => import('../screens/payment/TakePayment')) },
  { name: 'Receipt', screen: lazyScreen(() => import('../screens/payment/ReceiptStep')) },
  { name: 'OrderDetail', screen: lazyScreen(() => import('../screens/history/OrderDetail')) },
  { name: 'Review', screen: lazyScreen(() => import('../screens/review/NeedsReview')) },
];

/** Fetches every screen, the selling ones first, so that none is missing when the connection drops. */
export async function preloadScreens() {
  for (const { screen } of [TABS[0], ...PAGES, ...TABS.slice(1)]) {
    // A screen that fails here is fetched again, with a message, when it is opened.
    await screen.preload().catch(() => {});
  }
}
