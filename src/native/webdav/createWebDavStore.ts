import type { Cryptography } from '../../services/Cryptography';
import type { RemoteStore } from '../../services/RemoteStore';
import { parseListing } from './parseListing';
import {
  buildAuthorizationHeader,
  computeNamespace,
  splitRecordName,
} from './protocol';
import { sendRequest } from './sendRequest';

interface WebDavOptions {
  /** The server's origin, without a trailing slash. */
  storeUrl: string;
  cryptography: Cryptography;
}

function readText(response: Response): Promise<string> {
  return response.text();
}

async function readBytes(response: Response): Promise<Uint8Array> {
  return new Uint8Array(await response.arrayBuffer());
}

/** Creates a client of the WebDAV server that `deploy/` configures. */
export function createWebDavStore(
  { storeUrl, cryptography }: WebDavOptions,
  accessToken: string,
): RemoteStore {
  const namespace = computeNamespace(cryptography, accessToken);
  const ownerHeaders = { Authorization: buildAuthorizationHeader(accessToken) };

  function buildRecordUrl(recordName: string): string {
    const parts = splitRecordName(recordName);
    return `${storeUrl}/records/${parts.namespace}/${parts.id}`;
  }

  return {
    namespace,

    async put(recordName, body, options) {
      const url = buildRecordUrl(recordName);
      const headers = {
        ...ownerHeaders,
        'Content-Type': 'application/octet-stream',
      };
      await sendRequest(
        { method: 'PUT', url, headers, body, ...options },
        readText,
      );
    },

    // No token is sent, so the server cannot link a reader to a namespace.
    async get(recordName, options) {
      const url = buildRecordUrl(recordName);
      return sendRequest({ method: 'GET', url, ...options }, readBytes);
    },

    async delete(recordName) {
      const url = buildRecordUrl(recordName);
      await sendRequest(
        { method: 'DELETE', url, headers: ownerHeaders },
        readText,
      );
    },

    async list(sinceUpdatedAt) {
      const url = `${storeUrl}/records/${namespace}/`;
      const headers = { ...ownerHeaders, Depth: '1' };
      const xml = await sendRequest(
        { method: 'PROPFIND', url, headers },
        readText,
      );
      const infos = xml === null ? [] : parseListing(xml, namespace);
      return infos.filter(
        info => sinceUpdatedAt === null || info.updatedAt >= sinceUpdatedAt,
      );
    },
  };
}
