import type * as en from '../en';

export const machines: typeof en.machines = {
  title: 'Makineler',
  type: 'Tür',
  types: {
    baler: 'Balya makinesi',
    wrapper: 'Balya sarma makinesi',
    harvester: 'Silaj makinesi',
    tractor: 'Traktör',
    truck: 'Kamyon',
  },
};
