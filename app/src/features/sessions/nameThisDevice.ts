import { api, DEVICE_NAME_LENGTH, type Client } from '@league/contract';
import { deviceName } from './deviceName';

/** If this fails, the device is still listed, without a name. */
export function nameThisDevice(call: Client): void {
  const name = deviceName?.slice(0, DEVICE_NAME_LENGTH);
  if (name) call(api.nameDevice, { body: { name } }).catch(() => undefined);
}
