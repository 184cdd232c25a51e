export const shipments = {
  title: 'Shipments',
  ownTitle: 'My Loads',
  detailTitle: 'Shipment',
  search: 'Plate, place or customer',
  empty: 'No shipments yet – add one',
  ownEmpty: 'No loads yet – ask a manager to assign one',
  create: 'New shipment',
  driver: 'Driver',
  total: 'Total',
  noSources: 'Start a job or add a stack first. It then appears here.',
  pricePer: {
    bale: 'Price per bale',
    tonne: 'Price per tonne',
  },
  states: {
    loaded: 'Loaded',
    in_transit: 'In transit',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    reversed: 'Reversed',
  },
  startShipment: 'Start trip',
  deliverShipment: 'Mark delivered',
  deliveryQuestion: {
    title: 'Has this load been delivered?',
    confirm: 'Yes, delivered',
  },
  slideToDeliver: 'Slide when delivered',
  destTypes: {
    customer: 'Sale',
    stack: 'Into stock',
  },
  cannotSell:
    'You cannot sell, because a sale needs a price and you do not have permission to see prices. Ask the owner for it. You can still move loads into a stack.',
  inStock: '{{qty}} in stock',
  priceUnit: 'Pricing',
  priceUnits: {
    bale: 'Per bale',
    tonne: 'Per tonne',
  },
  lastPrice: {
    bale: 'Last price for this customer: {{price}} per bale',
    tonne: 'Last price for this customer: {{price}} per tonne',
  },
  balanceAfterDelivery: '{{name}} after delivery',
  balanceAfterChange: '{{name}} after this change',
  deliveryDate: 'Delivery date',
  edit: {
    loaded: 'Edit load',
    in_transit: 'Redirect or edit',
    delivered: 'Correct load',
  },
  cancel: {
    action: 'Cancel load',
    title: 'Cancel this load?',
    message: '{{qty}} will go back to {{source}}.',
    confirm: 'Yes, cancel the load',
  },
  reverse: {
    action: 'Reverse load',
    amount: 'Taken off the account',
    explanation:
      'For a load entered by mistake. Its stock and account entries are undone by opposite entries, and both stay on record. This cannot be taken back.',
  },
  repeat: {
    action: 'Repeat load',
    confirm: 'Load {{qty}}',
  },
  weighing: {
    title: 'Weighbridge',
    action: 'Weigh load',
    correct: 'Correct weight',
    net: 'Net weight',
    netKg: 'Net (kg)',
    kilograms: '{{value}} kg',
    lastTare: 'Last tare of {{plate}}: {{value}} kg',
    required: 'This load must be weighed before it is delivered.',
  },
  history: {
    title: 'History',
    reason: 'Reason: {{reason}}',
  },
  filters: {
    show: 'Filter by customer or date',
    clear: 'Clear customer and dates',
  },
  field: {
    loaded: 'Loaded',
    remaining: 'Left in the field',
    exceeded: 'Loads exceed production by {{qty}}. Check the loads, or log what is missing.',
  },
};
