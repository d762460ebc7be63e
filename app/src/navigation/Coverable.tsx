// A phone's own navigators put a covered screen away, and keep its layout.
export { Fragment as Coverable } from 'react';

export const PRESENTATION = 'card';
