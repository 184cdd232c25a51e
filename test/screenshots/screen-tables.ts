/**
 * Maps a screen to its parent and the controls that open it from there. The first entry is the
 * initial screen. A name is a route, with an optional `-variant`. A step is a catalogue key, or `@`
 * and a key of the data set's `recordNames`. A data set without that key skips the screen.
 */
export type ScreenTable = Record<string, [parent?: string, ...steps: string[]]>;

export const SIGNED_OUT_SCREENS: ScreenTable = {
  SignIn: [],
  SignUp: ['SignIn', 'auth.signin.footer'],
  PasswordReset: ['SignUp', 'auth.signup.footer', 'auth.reset.link'],
};

export const RESET_CODE_SCREENS: ScreenTable = { NewPassword: [] };

export const NO_GROUP_SCREENS: ScreenTable = {
  GroupSetup: [],
  'GroupSetup-join': ['GroupSetup', 'auth.group.tabs.join'],
};

export const OWNER_SCREENS: ScreenTable = {
  Map: [],
  Notifications: ['Map', 'crew.notifications.title'],
  SyncStatus: ['Map', 'sync.title'],
  Panic: ['Map', 'crew.panic.button'],

  Jobs: ['Map', 'jobs.title'],
  JobForm: ['Jobs', 'jobs.create'],
  PlanJobs: ['Jobs', 'jobs.plan.title'],
  ReassignJobs: ['Jobs', 'jobs.reassign.action'],
  JobDetail: ['Jobs', '@parcel'],

  Shipments: ['Map', 'shipments.title'],
  ShipmentForm: ['Shipments', 'shipments.create'],
  'ShipmentForm-picker': ['ShipmentForm', 'fields.destId'],
  ShipmentDetail: ['Shipments', 'shipments.states.delivered', '@plate'],
  EditShipment: ['ShipmentDetail', 'shipments.edit.delivered'],
  RepeatShipment: ['ShipmentDetail', 'shipments.repeat.action'],
  ReverseShipment: ['ShipmentDetail', 'shipments.reverse.action'],
  'ShipmentDetail-loaded': ['Shipments', 'shipments.states.loaded', '@stack'],
  'ShipmentDetail-inTransit': ['Shipments', 'shipments.states.in_transit', '@inTransitStack'],
  WeighingForm: ['ShipmentDetail-loaded', 'shipments.weighing.action'],

  Accounts: ['Map', 'ledger.accounts'],
  Customers: ['Accounts', 'ledger.customersHint'],
  CustomerForm: ['Customers', 'records.add.customers'],
  CustomerDetail: ['Customers', '@customer'],
  PaymentForm: ['CustomerDetail', 'ledger.addPayment.customer'],
  AdjustmentForm: ['CustomerDetail', 'ledger.adjustment.title'],
  Statement: ['CustomerDetail', 'reports.statement.hint'],
  Farmers: ['Accounts', 'ledger.farmersHint'],
  FarmerForm: ['Farmers', 'records.add.farmers'],
  FarmerDetail: ['Farmers', '@farmer'],
  FarmerAgreements: ['FarmerDetail', 'agreements.showAllAgreements'],
  FarmerParcels: ['FarmerDetail', 'agreements.showAllParcels'],
  AgreementForm: ['FarmerDetail', 'agreements.add'],
  AgreementDetail: ['FarmerDetail', '@product'],
  SettleAgreement: ['AgreementDetail', 'agreements.settlement.title'],
  CancelAgreement: ['AgreementDetail', 'agreements.cancellation.title'],
  Cheques: ['Accounts', 'ledger.cheques.hint'],
  LedgerEntry: ['Cheques', '@chequeNo'],
  ReversalForm: ['LedgerEntry', 'ledger.reversal.title'],
  Expenses: ['Accounts', 'ledger.expenses.hint'],
  ExpenseForm: ['Expenses', 'ledger.expenses.add'],
  'ExpenseForm-calendar': ['ExpenseForm', 'fields.date'],
  Reports: ['Accounts', 'reports.hint'],
  Report: ['Reports', 'reports.production.hint'],
  'Report-variance': ['Reports', 'reports.variance.hint'],
  'Report-summary': ['Reports', 'reports.summary.hint'],
  'Report-shipments': ['Reports', 'reports.shipments.hint'],
  'Report-balances': ['Reports', 'reports.balances.hint'],
  'Report-operators': ['Reports', 'reports.operators.hint'],
  'Report-machines': ['Reports', 'reports.machines.hint'],
  'Report-stock': ['Reports', 'reports.stock.hint'],

  More: ['Map', 'common.more'],
  Parcels: ['More', 'parcels.title'],
  ParcelForm: ['Parcels', 'records.add.parcels'],
  ImportParcels: ['Parcels', 'parcels.import.action'],
  'ParcelForm-registry': ['Parcels', 'records.add.parcels', 'parcels.tabs.registry'],
  ParcelDetail: ['Parcels', '@parcel'],
  EditParcel: ['ParcelDetail', 'common.edit'],
  EditShape: ['ParcelDetail', 'parcels.editShape'],
  MergeParcels: ['ParcelDetail', 'parcels.merge.action'],
  Warehouses: ['More', 'stock.warehouses'],
  WarehouseForm: ['Warehouses', 'records.add.warehouses'],
  WarehouseDetail: ['Warehouses', '@warehouse'],
  StackForm: ['WarehouseDetail', 'records.add.stacks'],
  StackDetail: ['WarehouseDetail', '@stack'],
  StockAdjustment: ['StackDetail', 'stock.reasons.recount'],
  Machines: ['More', 'machines.title'],
  MachineForm: ['Machines', 'records.add.machines'],
  Seasons: ['More', 'seasons.title'],
  ProductForm: ['Seasons', 'records.add.products'],
  SeasonForm: ['Seasons', '@season'],
  Staff: ['More', 'profile.staff.title'],
  MemberDetail: ['Staff', '@member'],
  TransferOwnership: ['Staff', 'profile.staff.transfer.action'],
  DeleteGroup: ['Staff', 'profile.groupDeletion.title'],
  GroupSettings: ['More', 'profile.groupSettings.title'],
  Profile: ['More', 'profile.title'],
  ProfileForm: ['Profile', 'common.edit'],
  ChangePassword: ['Profile', 'profile.changePassword'],
  DeleteAccount: ['Profile', 'profile.deletion.title'],

  'Map-filters': ['Map', 'map.title', 'map.expandPanel'],
};

export const MANAGER_SCREENS: ScreenTable = {
  'More-manager': [],
  'GroupSettings-manager': ['More-manager', 'profile.groupSettings.title'],
  'Profile-manager': ['More-manager', 'profile.title'],
};

export const OPERATOR_SCREENS: ScreenTable = {
  'Map-operator': [],
  'Jobs-operator': ['Map-operator', 'jobs.ownTitle'],
  'Shipments-operator': ['Map-operator', 'shipments.ownTitle'],
  'ShipmentDetail-operator': ['Shipments-operator', '@stack'],
  ProfileTab: ['Map-operator', 'profile.title'],
};

/** Shown offline, with an open panic and a rejected mutation. */
export const ALERT_SCREENS: ScreenTable = {
  'Map-banners': [],
  'SyncStatus-rejected': ['Map-banners', 'sync.title'],
  RejectedMutations: ['SyncStatus-rejected', 'sync.needsAttention'],
  'RejectedMutations-discard': ['RejectedMutations', 'sync.discard.action'],
  MutationEditor: ['RejectedMutations', 'common.edit'],
  PanicDetail: ['Map-banners', 'crew.panic.bannerHint'],
};

/** Screens whose control a data set does not show, because it has too few records. */
export const UNREACHABLE_SCREENS: Record<string, string[]> = {
  empty: [],
  demo: ['FarmerAgreements'],
  extreme: [],
};
