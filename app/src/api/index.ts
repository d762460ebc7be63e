export * from './newId';
export * from './reads';
export * from './refreshReads';
export * from './useCheckedForm';
export * from './useFreshest';
export * from './writes';
