import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { coalesce } from './coalesce';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a burst costs one run at once, and one after it', async () => {
  const work = vi.fn(async () => undefined);
  const { request } = coalesce(work, 500);
  for (let change = 0; change < 50; change++) request();
  expect(work).toHaveBeenCalledTimes(1);
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
  request();
  expect(work).toHaveBeenCalledTimes(3);
});

test('nothing runs once it is stopped', async () => {
  const work = vi.fn(async () => undefined);
  const { request, stop } = coalesce(work, 500);
  request();
  request();
  stop();
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(1);
});
