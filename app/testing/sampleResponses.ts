import * as contract from '@derkenar/contract';
import { z } from 'zod';
import type { ScriptedApi } from './scriptedApi';

type Schema = z.core.JSONSchema.JSONSchema;

/** The values with which screens show the most: a club's admin pages, a shareable post. */
const PREFERRED_VALUES: unknown[] = ['admin', 'active', 'quotation'];
const TRUE_FLAG_PATTERN = /^can[A-Z]|^is(Listed|ContentVisible|Shareable|Saved)$/;

function createString(name: string, format: string | undefined): string {
  if (format === 'date-time') return new Date().toISOString();
  if (format === 'date' || /(^d|D)ate|On$/.test(name)) return '2026-01-07';
  if (/(^u|U)rls?$/.test(name)) return 'https://derkenar.test/1';
  return /(^i|I)ds?$/.test(name) ? '1' : 'Örnek';
}

/** Returns a value of `schema` that has every optional part, one item a list and one page. */
function createValue(schema: Schema, name = ''): unknown {
  if (/cursor$/i.test(name)) return null;
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return createValue(variant, name);
  if ('const' in schema) return schema.const;
  if (schema.enum)
    return schema.enum.find(value => PREFERRED_VALUES.includes(value)) ?? schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, property]) => [
          key,
          createValue(property as Schema, key),
        ]),
      );
    case 'array':
      return Array(schema.minItems || 1).fill(createValue(schema.items as Schema, name));
    case 'string':
      return createString(name, schema.format);
    case 'boolean':
      return TRUE_FLAG_PATTERN.test(name);
    case 'integer':
    case 'number':
      return 1;
    default:
      return null;
  }
}

function createSampleResponse<Route extends contract.RouteDefinition>(
  route: Route,
): contract.RouteResponse<Route> {
  const schema = route.response && z.toJSONSchema(route.response, { unrepresentable: 'any' });
  return (schema && createValue(schema)) as contract.RouteResponse<Route>;
}

/** Answers every route of the contract with a value that is generated from its response schema. */
export function replyWithSamples(api: ScriptedApi): void {
  const routes = Object.entries(contract)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, group]) => Object.values(group) as contract.RouteDefinition[]);
  const countParams = (route: contract.RouteDefinition): number => route.path.split(':').length;
  // The first match answers, and `/books/:id` also matches `/books/popular`.
  for (const route of routes.sort((first, second) => countParams(first) - countParams(second)))
    api.reply(route, () => createSampleResponse(route));
}
