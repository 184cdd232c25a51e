export const shipments = {
  title: 'Shipments',
  ownTitle: 'My Loads',
  detailTitle: 'Shipment',
  search: 'Search plate, place or customer',
  empty: 'No shipments yet – add one',
  ownEmpty: 'No loads yet – ask a manager to assign one',
  create: 'New shipment',
  driver: 'Driver',
  total: 'Total',
  noSourceJobs: 'Start a job first. Its field then appears here.',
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
};
