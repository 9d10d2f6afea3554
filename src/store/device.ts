import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import type { KeyValueStorage } from '../platform/types';
import { defineRecord } from './records';

export interface DeviceIdentity {
  id: string;
  /** The ID was generated during this launch, so the server does not know it yet. */
  isNew: boolean;
}

export const deviceIdRecord = defineRecord('deviceId', z.uuid());

export async function loadDeviceIdentity(storage: KeyValueStorage): Promise<DeviceIdentity> {
  const storedId = await deviceIdRecord.read(storage);
  if (storedId) {
    return { id: storedId, isNew: false };
  }
  const id = generateUuid();
  await deviceIdRecord.write(storage, id);
  return { id, isNew: true };
}
