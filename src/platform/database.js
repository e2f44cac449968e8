import SQLite from 'react-native-sqlite-storage';

// android/app/src/main/res/xml names this file in the backup rules.
const DATABASE_NAME = 'pourbook.db';
// iOS excludes the library's default location from the device backup.
const IOS_LOCATION = 'Library';

/** The library reports a failed statement as a plain `{message, code}` object. */
function createDatabaseError(failure) {
  const error = new Error(failure.message);
  error.name = 'DatabaseError';
  return error;
}

function openConnection() {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      {name: DATABASE_NAME, location: IOS_LOCATION},
      resolve,
      failure => reject(createDatabaseError(failure)),
    );
  });
}

function selectRows(connection, sql, params) {
  return new Promise((resolve, reject) => {
    connection.readTransaction(
      transaction =>
        transaction.executeSql(sql, params, (_transaction, result) =>
          resolve(result.rows.raw()),
        ),
      failure => reject(createDatabaseError(failure)),
    );
  });
}

function executeTransaction(connection, statements) {
  return new Promise((resolve, reject) => {
    connection.sqlBatch(
      statements.map(({sql, params = []}) => [sql, params]),
      resolve,
      failure => reject(createDatabaseError(failure)),
    );
  });
}

export function createDatabase() {
  let connectionPromise = null;

  function getConnection() {
    connectionPromise ??= openConnection().catch(error => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async executeQuery(sql, params = []) {
      return selectRows(await getConnection(), sql, params);
    },
    async executeBatch(statements) {
      await executeTransaction(await getConnection(), statements);
    },
  };
}
