const FAILING_MODES = {read: ['failReads'], write: ['failWrites']};

/**
 * The `database` interface on real SQLite, through the initialized sql.js module `SQL`.
 * `state.mode` is normal, failReads, failWrites or stallReads.
 */
export function createSqlJsDatabase(SQL, state = {}) {
  const connection = new SQL.Database(state.bytes);

  function assertAvailable(operation) {
    if (FAILING_MODES[operation].includes(state.mode)) {
      throw new Error(`Simulated database ${operation} failure`);
    }
  }

  async function executeQuery(sql, params = []) {
    assertAvailable('read');
    if (state.mode === 'stallReads') {
      await new Promise(() => {});
    }
    const [result] = connection.exec(sql, params);
    return (result?.values ?? []).map(values => {
      const row = {};
      result.columns.forEach((column, index) => (row[column] = values[index]));
      return row;
    });
  }

  async function executeBatch(statements) {
    assertAvailable('write');
    connection.run('BEGIN');
    try {
      statements.forEach(({sql, params}) => connection.run(sql, params));
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
  }

  return {
    state,
    executeQuery,
    executeBatch,
    exportBytes: () => connection.export(),
    close: () => connection.close(),
  };
}
