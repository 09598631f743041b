import { existsSync } from 'node:fs';
import pg from 'pg';
import { OperatorError } from './errors';

function formatCommandError(error: unknown): unknown {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof AggregateError) return formatCommandError(error.errors[0]);
  if (error instanceof pg.DatabaseError && /^(28|3D)/.test(error.code ?? '')) {
    return `PostgreSQL refused DATABASE_URL: ${error.message}`;
  }
  if (error instanceof Error && 'syscall' in error) {
    if (error.syscall === 'listen') return `Cannot listen on HOST and PORT: ${error.message}`;
    if (error.syscall === 'connect' || error.syscall === 'getaddrinfo') {
      return `Cannot reach PostgreSQL at DATABASE_URL: ${error.message}`;
    }
  }
  return error;
}

/** Loads `.env` from the working directory. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** Runs an entry point with `.env` loaded. On failure it prints the cause and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  loadEnvironmentFile();
  command().catch((error: unknown) => {
    console.error(formatCommandError(error));
    process.exit(1);
  });
}
