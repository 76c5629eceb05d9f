import type {AddressInfo} from 'node:net';
import {buildApp} from './app';
import {createStores} from './billing/stores';
import {createModel} from './coach/model/client';
import type {Database} from './database/database';
import {createFeed} from './feed/feed';
import type {Api} from './http/api';
import {createMailer} from './mail/mailer';
import {vocabulary} from './matching/vocabulary';
import {createClock} from './runtime/clock';
import {createLog, type Log} from './runtime/log';
import {type Settings} from './runtime/settings';
import {StartupError} from './runtime/startup-error';
import type {Services} from './services';

export type RunningServer = {url: string; api: Api; services: Services; close(): Promise<void>};

// Imported on demand, so that each kind of server loads only its own driver.
async function openDatabase({databaseUrl, dataDir}: Settings, log: Log): Promise<Database> {
  return databaseUrl
    ? (await import('./database/postgres')).openPostgres(databaseUrl, log)
    : (await import('./database/embedded')).openEmbedded(dataDir);
}

/** Opens the database, builds the app and listens. */
export async function serve(
  settings: Settings,
  given: Partial<Services> = {},
): Promise<RunningServer> {
  const log = given.log ?? createLog(settings);
  const clock = given.clock ?? createClock(settings.startAt);
  // Read now, so that a mistake in its files stops the start and names the line.
  vocabulary();
  const outside = {
    feed: createFeed(settings, clock),
    model: createModel(settings),
    stores: createStores(settings, clock),
    mailer: createMailer(settings),
  };
  const {close: closeDatabase, ...database} = await openDatabase(settings, log);
  const services = {settings, clock, log, ...database, ...outside, ...given};
  try {
    const api = await buildApp(services);
    const {host, port} = settings;
    await api
      .listen({host, port, listenTextResolver: url => `Federal Bid Finder is at ${url}`})
      .catch((error: {code?: string}) => {
        throw new StartupError(
          `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
        );
      });
    return {
      url: `http://${host}:${(api.server.address() as AddressInfo).port}`,
      api,
      services,
      close: () => api.close().then(closeDatabase),
    };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
