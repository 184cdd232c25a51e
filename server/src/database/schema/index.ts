export * from './account-tables';
export { groupVersions } from './columns';
export * from './field-tables';
export * from './group-tables';
export * from './realtime-tables';
export * from './sync-tables';
export * from './trade-tables';
