import { lazyScreen } from '../../navigation/lazyScreen';
import CashDrawer from '../cash/CashDrawer';
import { DriverList } from '../deliveries/DriverList';
import { CategoryList } from '../menu/CategoryList';
import { ItemList } from '../menu/ItemList';
import { ModifierGroupList } from '../menu/ModifierGroupList';
import { PromotionList } from '../menu/PromotionList';
import { AccountPanel } from '../settings/AccountPanel';
import { BranchList } from '../settings/BranchList';
import { BrandList } from '../settings/BrandList';
import { RateList } from '../settings/RateList';
import { StaffList } from '../settings/StaffList';
import { TableList } from '../settings/TableList';
import { TaxList } from '../settings/TaxList';
import { TerminalList } from '../settings/TerminalList';
import { AuditTrail } from './AuditTrail';

const StockList = lazyScreen(() => import('../inventory/StockList'));
const PrinterSettings = lazyScreen(() => import('../printers/PrinterSettings'));
const GatewaySettings = lazyScreen(() => import('../payment/GatewaySettings'));
const IntegrationSettings = lazyScreen(() => import('../integrations/IntegrationSettings'));
const ReviewList = lazyScreen(() => import('../review/ReviewList'));
const DailyJournal = lazyScreen(() => import('../accounting/DailyJournal'));

const ofBranch = (name, icon, right, Panel) => ({ name, icon, right, Panel, needsBranch: true });
const ofAccount = (name, icon, right, Panel) => ({ name, icon, right, Panel, needsBranch: false });

/** Each tab's sections. A section shows to whoever holds its right, and a tab once it has a section. */
export const SECTIONS_BY_TAB = {
  menu: [
    ofBranch('items', 'fast-food', 'menu.edit', ItemList),
    ofBranch('categories', 'albums', 'menu.edit', CategoryList),
    ofBranch('modifiers', 'options', 'menu.edit', ModifierGroupList),
    ofBranch('promotions', 'pricetag', 'promotions.edit', PromotionList),
  ],
  inventory: [ofBranch('inventory', 'cube', 'stock.manage', StockList)],
  cash: [ofBranch('cash', 'cash', 'cash.operate', CashDrawer)],
  branch: [
    ofBranch('tables', 'grid', 'tables.edit', TableList),
    ofBranch('printers', 'print', 'printers.edit', PrinterSettings),
    ofBranch('drivers', 'bicycle', 'drivers.edit', DriverList),
    ofBranch('rates', 'swap-horizontal', 'rates.edit', RateList),
    ofBranch('gateway', 'card', 'gateway.manage', GatewaySettings),
  ],
  settings: [
    ofAccount('branches', 'storefront', 'branches.edit', BranchList),
    ofAccount('brands', 'ribbon', 'branches.edit', BrandList),
    ofAccount('staff', 'people', 'staff.edit', StaffList),
    ofAccount('terminals', 'tablet-landscape', 'terminals.manage', TerminalList),
    ofAccount('taxes', 'calculator', 'taxes.edit', TaxList),
    ofAccount('account', 'person-circle', 'menu.view', AccountPanel),
  ],
  integrations: [ofAccount('integrations', 'git-network', 'integrations.manage', IntegrationSettings)],
  journal: [ofBranch('journal', 'book', 'accounting.export', DailyJournal)],
  audit: [
    ofBranch('audit', 'shield-checkmark', 'audit.view', AuditTrail),
    ofBranch('review', 'flag', 'review.resolve', ReviewList),
  ],
};
