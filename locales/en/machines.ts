export const machines = {
  title: 'Machines',
  type: 'Type',
  types: {
    baler: 'Baler',
    wrapper: 'Wrapper',
    harvester: 'Forage harvester',
    tractor: 'Tractor',
    truck: 'Truck',
  },
};
