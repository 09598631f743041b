import { hash } from 'node:crypto';
import {
  createQueryId,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type AliasedRawBuilder,
  type Compilable,
  type Expression,
  type RawBuilder,
  type RootOperationNode,
} from 'kysely';
import type { Executor } from './database';
import type { DB } from './databaseTypes.generated';

/** The typed query builder. It holds no connection: `defineQuery` makes its queries runnable. */
export const db = new Kysely<DB>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: kysely => new PostgresIntrospector(kysely),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

/** An SQL placeholder for each of a query's values. */
export type Params<Values> = {
  [Name in keyof Values]-?: RawBuilder<Exclude<Values[Name], undefined>>;
};

type Builder<Row> = RawBuilder<Row> | (Compilable<Row> & { toOperationNode(): RootOperationNode });
export type BuildQuery<Values, Row> = (params: Params<Values>) => Builder<Row>;
export type Query<Values, Result> = (executor: Executor, values: Values) => Promise<Result>;

class Placeholder {
  constructor(readonly name: string) {}
}

/** Gives each placeholder name one `$n`, and inlines constants so that partial indexes apply. */
class StatementCompiler extends PostgresQueryCompiler {
  readonly placeholderNames: string[] = [];

  protected override appendValue(value: unknown): void {
    if (!(value instanceof Placeholder)) return this.appendImmediateValue(value);
    if (!this.placeholderNames.includes(value.name)) this.placeholderNames.push(value.name);
    this.append(`$${this.placeholderNames.indexOf(value.name) + 1}`);
  }
}

/**
 * Compiles a query once and returns a function that runs it as a named prepared statement. Call it
 * at module level. One plan serves all values, so define a query for each optional filter.
 */
export function defineQuery<Values = void, Row = unknown>(
  build: BuildQuery<Values, Row>,
): Query<Values, Row[]> {
  const params = new Proxy({}, { get: (_target, name: string) => sql.val(new Placeholder(name)) });
  const compiler = new StatementCompiler();
  const text = compiler.compileQuery(
    build(params as Params<Values>).toOperationNode(),
    createQueryId(),
  ).sql;
  const name = hash('sha1', text);
  return async (executor, values) => {
    const result = await executor.query({
      name,
      text,
      values: compiler.placeholderNames.map(key => values[key as keyof Values]),
    });
    return result.rows as Row[];
  };
}

/** Like `defineQuery`, for a query that returns at most one row. */
export function defineOptionalRowQuery<Values = void, Row = unknown>(
  build: BuildQuery<Values, Row>,
): Query<Values, Row | undefined> {
  const query = defineQuery(build);
  return async (executor, values) => (await query(executor, values))[0];
}

/** Like `defineQuery`, for a query that always returns one row. */
export function defineRowQuery<Values = void, Row = unknown>(
  build: BuildQuery<Values, Row>,
): Query<Values, Row> {
  const query = defineOptionalRowQuery(build);
  return async (executor, values) => {
    const row = await query(executor, values);
    if (row === undefined) throw new Error('Expected one row, received none');
    return row;
  };
}

/** An SQL expression for each field of an API object. */
export type Fields<Item> = { [Name in keyof Item]: Expression<Item[Name]> };

type Selection<Item> = {
  [Name in keyof Item & string]: AliasedRawBuilder<Item[Name], Name>;
}[keyof Item & string];

/** Selects `fields` as columns. Kysely's `jsonBuildObject` selects them as one nested object. */
export function selectFields<Item>(fields: Fields<Item>): Selection<Item>[] {
  return Object.entries(fields).map(
    ([name, expression]) => sql`${expression}`.as(name) as Selection<Item>,
  );
}
