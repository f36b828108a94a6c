import { TestApp } from '../support/TestApp';

/** An app whose process can end at any SQLite call, or while any request is in flight. */
export class KillableApp extends TestApp {
  isRunning = false;
  /** The app is killed in place of the SQLite call that takes this to 0. */
  sqlCallsUntilKill = Infinity;
  private killCount = 0;

  constructor({ baseURL, adapter }) {
    super({ driver: null });
    const { network, sqlDriver } = this.services;

    this.services.http = {
      baseURL,
      adapter: network.wrapAdapter((request) => {
        const { killCount } = this;
        // A killed process receives no response.
        return adapter(request).finally(() =>
          this.killCount > killCount ? new Promise(() => {}) : null,
        );
      }),
    };

    const openConnection = sqlDriver.openConnection.bind(sqlDriver);
    sqlDriver.openConnection = async (fileName) => this.countCalls(await openConnection(fileName));
  }

  start() {
    this.isRunning = true;
    return super.start();
  }

  kill() {
    this.isRunning = false;
    this.killCount += 1;
    super.kill();
  }

  private countCalls(connection) {
    for (const name of ['runStatement', 'getRows', 'runScript']) {
      const method = connection[name].bind(connection);
      connection[name] = (sql, parameters) => {
        this.sqlCallsUntilKill -= 1;
        if (this.sqlCallsUntilKill === 0) this.kill();
        return method(sql, parameters);
      };
    }
    return connection;
  }
}
