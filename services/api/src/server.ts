import type { ServerSettings } from './config/server.config';
import { listen, type Listener } from './listen';
import { Database } from './repositories/database';
import { sqlRepositories } from './repositories/repositories';
import { wireApi, type World } from './wiring';

/** Migrates the database and serves the API on it. */
export async function serveApi(world: World & { settings: ServerSettings }): Promise<Listener> {
  const { databaseUrl, port, host } = world.settings;
  const database = new Database(databaseUrl, world.logger);
  const { app, upkeep } = wireApi(sqlRepositories(database), world);

  try {
    await database.migrate();
    const listener = await listen(app, port, host);
    upkeep.start();
    return {
      port: listener.port,
      async stop() {
        await Promise.all([listener.stop(), upkeep.stop()]);
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
