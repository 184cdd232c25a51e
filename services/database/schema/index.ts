export * from './record-tables';
export * from './sync-tables';
