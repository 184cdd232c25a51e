import type { OutboxEntry } from '@/services/database/schema';

import type { RouteDefinition } from '../navigation/route-definition';
import { MutationEditorScreen } from './mutation-editor-screen';
import { RejectedMutationsScreen } from './rejected-mutations-screen';
import { SyncStatusScreen } from './sync-status-screen';

export interface SyncRouteParams {
  SyncStatus: undefined;
  RejectedMutations: undefined;
  MutationEditor: Pick<OutboxEntry, 'id' | 'name' | 'input'> & { reasonText: string | null };
}

export const syncRoutes: RouteDefinition[] = [
  { name: 'SyncStatus', component: SyncStatusScreen, titleKey: 'sync.title' },
  {
    name: 'RejectedMutations',
    component: RejectedMutationsScreen,
    titleKey: 'sync.needsAttention',
  },
  { name: 'MutationEditor', component: MutationEditorScreen, titleKey: 'sync.editEntry' },
];
