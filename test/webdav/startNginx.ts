import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { nodeCryptography } from '../../dev/fakes/nodeCryptography';
import { createWebDavStore } from '../../src/native/webdav/createWebDavStore';

const DEPLOY_DIRECTORY = join(__dirname, '../../deploy');
const POLL_INTERVAL_MS = 20;
const TEMPORARY_PATH_KINDS = [
  'client_body',
  'proxy',
  'fastcgi',
  'uwsgi',
  'scgi',
];

const MAIN_CONFIGURATION = `
daemon off;
pid nginx.pid;
${userInfo().uid === 0 ? 'user root;' : ''}
worker_processes 2;
load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
load_module /usr/lib/nginx/modules/ngx_http_js_module.so;
events {}
http {
  access_log access.log;
  ${TEMPORARY_PATH_KINDS.map(kind => `${kind}_temp_path ${kind}_temp;`).join('\n')}
  include doorpin/doorpin.conf;
}`;

export type NginxServer = Awaited<ReturnType<typeof startNginx>>;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Copies deploy/ and replaces only site.conf, as a deployment does. */
async function createPrefixDirectory(port: number) {
  const directory = await mkdtemp(join(tmpdir(), 'doorpin-nginx-'));
  const options = { recursive: true };
  await cp(
    join(DEPLOY_DIRECTORY, 'nginx'),
    join(directory, 'doorpin'),
    options,
  );
  await cp(join(DEPLOY_DIRECTORY, 'public'), join(directory, 'root'), options);
  await mkdir(join(directory, 'root/records'));
  await writeFile(join(directory, 'nginx.conf'), MAIN_CONFIGURATION);
  await writeFile(
    join(directory, 'doorpin/site.conf'),
    `listen 127.0.0.1:${port};\nroot root;\n`,
  );
  return directory;
}

/** Starts nginx on a loopback port with the shipped configuration. */
export async function startNginx() {
  const port = await findFreePort();
  const directory = await createPrefixDirectory(port);
  const storeUrl = `http://127.0.0.1:${port}`;
  const nginx = spawn(
    'nginx',
    ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'],
    {
      env: { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) },
    },
  );
  let errorLog = '';
  nginx.stderr.on('data', chunk => (errorLog += chunk));
  nginx.on('error', error => (errorLog += error.message));
  const closed = new Promise(resolve => nginx.on('close', resolve));

  async function stopServer() {
    nginx.kill();
    await closed;
    await rm(directory, { recursive: true });
  }

  // nginx writes its pid file after it has opened the listening socket.
  while (!existsSync(join(directory, 'nginx.pid'))) {
    if (nginx.exitCode !== null) {
      await stopServer();
      throw new Error(
        `nginx failed to start; see docs/record-server.md for its packages: ${errorLog}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    storeUrl,
    /** The nginx prefix. Records are in `root/records/<namespace>/<id>`. */
    directory,
    createRemoteStore: (accessToken: string) =>
      createWebDavStore(
        { storeUrl, cryptography: nodeCryptography },
        accessToken,
      ),
    getErrorLog: () => errorLog,
    stopServer,
  };
}
