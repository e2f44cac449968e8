import {NativeModules} from 'react-native';

// The library's JavaScript layer runs unmodified over this native module.
const nativeModule = {open: jest.fn(), backgroundExecuteSqlBatch: jest.fn()};
NativeModules.SQLite = nativeModule;

const SUCCESS = {type: 'success', result: {rowsAffected: 0}};
const DISK_FULL = {
  type: 'error',
  result: {message: 'database or disk is full'},
};

function setStatementResults(resultsBySql) {
  nativeModule.backgroundExecuteSqlBatch.mockImplementation(
    ({executes}, onSuccess) =>
      onSuccess(executes.map(({sql}) => resultsBySql[sql] ?? SUCCESS)),
  );
}

function getExecutedStatements() {
  return nativeModule.backgroundExecuteSqlBatch.mock.calls.flatMap(
    ([{executes}]) => executes.map(({sql, params}) => ({sql, params})),
  );
}

function getExecutedSql() {
  return getExecutedStatements().map(({sql}) => sql);
}

let database;

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.open.mockImplementation((_options, onSuccess) => onSuccess());
  setStatementResults({});
  // The library keeps a registry of open databases in module state.
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({NativeModules}));
    database = require('../../src/platform/database').createDatabase();
  });
});

describe('opening', () => {
  test('uses the iOS directory that the device backup includes', async () => {
    await database.executeQuery('SELECT id FROM batches');

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({
      name: 'pourbook.db',
      dblocation: 'libs',
    });
  });

  test('concurrent calls share one connection', async () => {
    await Promise.all([
      database.executeQuery('SELECT 2'),
      database.executeQuery('SELECT 3'),
    ]);

    expect(nativeModule.open).toHaveBeenCalledTimes(1);
  });

  test('the call after a failed open tries again', async () => {
    nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
      onError("Can't open database."),
    );

    await expect(database.executeQuery('SELECT 2')).rejects.toThrow(
      'Could not open database',
    );
    await expect(database.executeQuery('SELECT 2')).resolves.toEqual([]);
  });
});

describe('executeQuery', () => {
  const sql = 'SELECT name FROM materials WHERE id = ?';

  test('returns the rows as objects', async () => {
    const rows = [{name: 'Soy wax'}, {name: null}];
    setStatementResults({[sql]: {type: 'success', result: {rows}}});

    await expect(database.executeQuery(sql, ['id-1'])).resolves.toEqual(rows);
  });

  test('binds the parameters', async () => {
    await database.executeQuery(sql, ['id-1']);

    expect(getExecutedStatements()).toContainEqual({sql, params: ['id-1']});
  });

  test('rejects with an Error when the statement fails', async () => {
    setStatementResults({[sql]: DISK_FULL});

    const error = await database.executeQuery(sql).catch(reason => reason);

    expect(error).toBeInstanceOf(Error);
    expect(error).toMatchObject({
      name: 'DatabaseError',
      message: 'database or disk is full',
    });
  });

  test("rejects when the library's leading SELECT 1 fails", async () => {
    setStatementResults({'SELECT 1': DISK_FULL});

    await expect(database.executeQuery(sql)).rejects.toThrow('disk is full');
  });
});

describe('executeBatch', () => {
  const statements = [{sql: 'INSERT a'}, {sql: 'INSERT b'}];

  test('runs the statements in one transaction', async () => {
    await database.executeBatch(statements);

    expect(getExecutedSql()).toEqual([
      'BEGIN',
      'INSERT a',
      'INSERT b',
      'COMMIT',
    ]);
  });

  test('passes null, integers, empty text and emoji unchanged', async () => {
    const statement = {sql: 'INSERT a', params: [null, 0, 12, '', 'Fig 🕯️']};

    await database.executeBatch([statement]);

    expect(getExecutedStatements()).toContainEqual(statement);
  });

  test('rolls back and rejects when a statement fails', async () => {
    setStatementResults({'INSERT b': DISK_FULL});

    await expect(database.executeBatch(statements)).rejects.toThrow(
      'disk is full',
    );
    expect(getExecutedSql()).toEqual([
      'BEGIN',
      'INSERT a',
      'INSERT b',
      'ROLLBACK',
    ]);
  });

  test('rejects when the commit fails', async () => {
    setStatementResults({COMMIT: DISK_FULL});

    await expect(database.executeBatch(statements)).rejects.toThrow(
      'disk is full',
    );
  });

  test('a query waits until the transaction has committed', async () => {
    await Promise.all([
      database.executeBatch(statements),
      database.executeQuery('SELECT 2'),
    ]);

    const executedSql = getExecutedSql();
    expect(executedSql.indexOf('SELECT 2')).toBeGreaterThan(
      executedSql.indexOf('COMMIT'),
    );
  });
});
