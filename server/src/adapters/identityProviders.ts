import type { Config, Environment } from '../core/config';

export type IdentityProviders = { id: string; name: string }[];

export function createIdentityProviders(
  _config: Config,
  _environment: Environment,
): IdentityProviders {
  return [];
}
