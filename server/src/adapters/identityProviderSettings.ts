import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment, secureUrlSchema, type Environment } from '../core/config';
import { OperatorError } from '../core/errors';

function parseSigningKey(pem: string): KeyObject | null {
  try {
    // Many process managers cannot hold a line break in a variable.
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const commonSchema = z.object({
  NAME: z.string().optional(),
  ISSUER: secureUrlSchema,
  CLIENT_ID: z.string(),
  PROMPT: z.string().optional(),
});
const staticSecretSchema = commonSchema.extend({ CLIENT_SECRET: z.string() });
const signedSecretSchema = commonSchema.extend({
  TEAM_ID: z.string(),
  KEY_ID: z.string(),
  PRIVATE_KEY: z
    .string()
    .transform(parseSigningKey)
    .pipe(z.custom<KeyObject>(Boolean, 'must be a P-256 private key in PEM format')),
});

/** The variables `OIDC_<ID>_*` of one provider, without their prefix. */
export type ProviderSettings = { id: string } & z.output<
  typeof staticSecretSchema | typeof signedSecretSchema
>;

const SUFFIXES = Object.keys({ ...staticSecretSchema.shape, ...signedSecretSchema.shape });
const VARIABLE_PATTERN = new RegExp(`^OIDC_([A-Z\\d]{1,30})_(${SUFFIXES.join('|')})$`);

function parseProviderId(variableName: string): string {
  const id = VARIABLE_PATTERN.exec(variableName)?.[1];
  if (id) return id;
  throw new OperatorError(
    `${variableName} must be named OIDC_<ID>_<${SUFFIXES.join('|')}>, with 1 to 30 capital letters or digits as <ID>`,
  );
}

export function readProviderSettings(environment: Environment): ProviderSettings[] {
  const ids = Object.keys(environment)
    .filter(name => environment[name] && name.startsWith('OIDC_') && name !== 'OIDC_REDIRECT_URIS')
    .map(parseProviderId);
  return [...new Set(ids)].sort().map(id => {
    const prefix = `OIDC_${id}_`;
    const isSecretSigned = ['TEAM_ID', 'KEY_ID', 'PRIVATE_KEY'].some(
      suffix => environment[prefix + suffix],
    );
    const schema = isSecretSigned ? signedSecretSchema : staticSecretSchema;
    return { id: id.toLowerCase(), ...parseEnvironment(schema, environment, prefix) };
  });
}
