export { SlidingSheet as Sheet } from './SlidingSheet';

/** A phone has all of the app's code already. */
export function fetchSheetAhead(): void {}
