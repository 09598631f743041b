import path from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Config, Environment } from '../core/config';

export type PhotoStorage = Disk;

export function createPhotoStorage(config: Config, _environment: Environment): PhotoStorage {
  return new Disk(
    new FSDriver({ location: path.resolve(config.mediaDirectory), visibility: 'private' }),
  );
}
