export * from './findCached';
export * from './reads';
export * from './useCheckedForm';
export * from './writes';
