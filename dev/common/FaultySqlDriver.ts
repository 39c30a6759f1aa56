import type { SqlConnection, SqlDriver } from '@/services/SqlDriver';

export const DATABASE_FAULTS = [
  'open-failure',
  'read-failure',
  'write-failure',
  'newer-version',
] as const;

export type DatabaseFault = (typeof DATABASE_FAULTS)[number];

/** Opening the database reads and writes `syncState`, so those statements still succeed. */
const FAILING_STATEMENTS: Partial<Record<DatabaseFault, RegExp>> = {
  'read-failure': /^\s*select\b(?!.*syncState)/i,
  'write-failure': /^\s*(insert|update|delete)\b(?!.*syncState)/i,
};

/** Passes statements to `driver`, except those that `fault` makes fail. */
export class FaultySqlDriver implements SqlDriver {
  fault: DatabaseFault | null = null;

  constructor(private readonly driver: SqlDriver) {}

  async open(): Promise<SqlConnection> {
    if (this.fault === 'open-failure') {
      throw new Error('FaultySqlDriver.fault is "open-failure".');
    }
    const connection = await this.driver.open();
    return {
      close: () => connection.close(),
      maxParameterCount: connection.maxParameterCount,
      execute: async (sql, parameters) => {
        if (this.fault && FAILING_STATEMENTS[this.fault]?.test(sql)) {
          throw new Error(`FaultySqlDriver.fault is "${this.fault}".`);
        }
        if (this.fault === 'newer-version' && sql === 'pragma user_version') {
          return [{ user_version: Number.MAX_SAFE_INTEGER }];
        }
        return connection.execute(sql, parameters);
      },
    };
  }
}
