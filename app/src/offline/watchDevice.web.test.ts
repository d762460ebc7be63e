import { onlineManager } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { onChanceToConnect } from './connection';
import { watchDevice } from './watchDevice.web';

test('a browser that starts with no signal tries the server as soon as it returns', () => {
  vi.stubGlobal('navigator', { onLine: false });
  watchDevice();
  vi.unstubAllGlobals();
  const tryNow = vi.fn();
  onTestFinished(onChanceToConnect(tryNow));

  onlineManager.setOnline(true);
  expect(tryNow).toHaveBeenCalledOnce();
});
