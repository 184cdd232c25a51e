import type { RecordFormParams } from '@/hooks/use-app-navigation';

import type { RouteDefinition } from '../navigation/route-definition';
import { ProductFormScreen } from './product-form-screen';
import { SeasonFormScreen } from './season-form-screen';
import { SeasonsScreen } from './seasons-screen';

export interface SeasonRouteParams {
  Seasons: undefined;
  ProductForm: RecordFormParams | undefined;
  SeasonForm: (RecordFormParams & { productId?: string }) | undefined;
}

export const seasonRoutes: RouteDefinition[] = [
  {
    name: 'Seasons',
    component: SeasonsScreen,
    titleKey: 'seasons.title',
    access: ['manage_seasons', 'manage_jobs'],
  },
  {
    name: 'ProductForm',
    component: ProductFormScreen,
    titleKey: 'records.add.products',
    editTitleKey: 'records.edit.products',
    access: ['manage_seasons'],
  },
  {
    name: 'SeasonForm',
    component: SeasonFormScreen,
    titleKey: 'records.add.seasons',
    editTitleKey: 'records.edit.seasons',
    access: ['manage_seasons'],
  },
];
