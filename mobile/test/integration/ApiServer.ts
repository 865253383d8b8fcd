import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { AxiosError, type AxiosAdapter } from 'axios';

const DATABASE_NAME = 'tidytuft_integration';
const BACKEND_DIRECTORY = join(__dirname, '../../../backend');
const SYNC_TABLES = ['sync_syncstate', 'sync_syncedrecord', 'photos_photo'];
const IMAGE = readFileSync(join(__dirname, 'photo.png'));
const BOUNDARY = 'tidytuft-boundary';

/** The fake file system holds text, so every upload carries `IMAGE` instead. */
function encodeUpload(form: FormData) {
  const getHeader = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fields = ['roomId', 'key', 'updatedAt'].map(
    (name) => `${getHeader(name)}\r\n\r\n${String(form.getAll(name)[0])}\r\n`,
  );
  return Buffer.concat([
    Buffer.from(`${fields.join('')}${getHeader('file')}; filename="photo.png"\r\n\r\n`),
    IMAGE,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

function getDatabaseUrl(databaseName: string) {
  return (process.env.DATABASE_URL || 'postgres:///').replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    `$1/${databaseName}`,
  );
}

function runSql(databaseName: string, statement: string) {
  const options = ['--quiet', '--no-psqlrc', '--command', statement];
  execFileSync('psql', [...options, getDatabaseUrl(databaseName)], { stdio: 'pipe' });
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** The Django dev server on an empty database of its own. */
export class ApiServer {
  private port = 0;
  private readonly mediaRoot = mkdtempSync(join(tmpdir(), 'tidytuft-media-'));
  private process?: ChildProcess;

  async start() {
    runSql('postgres', `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
    this.port = await findFreePort();
    this.process = spawn('poetry', ['run', 'python', '-m', 'dev', '--port', `${this.port}`], {
      cwd: BACKEND_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
        MEDIA_ROOT: this.mediaRoot,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    while (!(await this.send('GET', '/health').catch(() => null))) {
      if (this.process.exitCode !== null) throw new Error('The API server exited at startup');
      await setTimeout(200);
    }
    const createBackupTable = (table: string) => `CREATE TABLE backup_${table} (LIKE ${table});`;
    runSql(DATABASE_NAME, SYNC_TABLES.map(createBackupTable).join(''));
  }

  async stop() {
    if (this.process?.kill()) await once(this.process, 'exit');
    rmSync(this.mediaRoot, { recursive: true });
  }

  /** Replaces the account's previous backup. */
  createBackup(accountId: string) {
    runSql(DATABASE_NAME, this.getCopySql(accountId, '', 'backup_'));
  }

  /** Also does what `rotate_sync_epoch` does, whose start-up is too slow for hundreds of calls. */
  restoreBackup(accountId: string) {
    const rotateEpoch = 'UPDATE sync_syncstate SET epoch = gen_random_uuid()';
    runSql(DATABASE_NAME, this.getCopySql(accountId, 'backup_', '') + rotateEpoch);
  }

  /** React Native's build of axios has no adapter for Node. */
  readonly adapter: AxiosAdapter = async (config) => {
    const path = `${config.url}?${new URLSearchParams(config.params)}`;
    const isUpload = config.data instanceof FormData;
    const headers = {
      ...config.headers.toJSON(),
      ...(isUpload && { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` }),
    };
    const body = isUpload ? encodeUpload(config.data) : config.data;
    const reply = await this.send(config.method ?? 'GET', path, headers, body);
    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status < 400) return response;
    throw new AxiosError(`Status ${reply.status}`, undefined, config, null, response);
  };

  private async send(method: string, path: string, headers = {}, body?: string | Buffer) {
    const options = { host: '127.0.0.1', port: this.port, method, path, headers };
    const [response] = await once(createRequest(options).end(body), 'response');
    const status: number = response.statusCode;
    const content = await buffer(response);
    const isJson = response.headers['content-type'] === 'application/json';
    return { status, data: isJson ? JSON.parse(content.toString()) : content };
  }

  private getCopySql(accountId: string, sourcePrefix: string, targetPrefix: string) {
    const condition = `WHERE user_id = '${accountId}'`;
    return SYNC_TABLES.map(
      (table) => `
        DELETE FROM ${targetPrefix}${table} ${condition};
        INSERT INTO ${targetPrefix}${table} SELECT * FROM ${sourcePrefix}${table} ${condition};`,
    ).join('');
  }
}
