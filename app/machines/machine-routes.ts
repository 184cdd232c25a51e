import type { RecordFormParams } from '@/hooks/use-app-navigation';

import type { RouteDefinition } from '../navigation/route-definition';
import { MachineFormScreen } from './machine-form-screen';
import { MachineListScreen } from './machine-list-screen';

export interface MachineRouteParams {
  Machines: undefined;
  MachineForm: RecordFormParams | undefined;
}

export const machineRoutes: RouteDefinition[] = [
  {
    name: 'Machines',
    component: MachineListScreen,
    titleKey: 'machines.title',
    access: ['manage_jobs'],
  },
  {
    name: 'MachineForm',
    component: MachineFormScreen,
    titleKey: 'records.add.machines',
    editTitleKey: 'records.edit.machines',
    access: ['manage_jobs'],
  },
];
