import { XMLParser } from 'fast-xml-parser';

import {
  RemoteStoreError,
  type RemoteRecordInfo,
} from '../../services/RemoteStore';
import { isRecordName } from './protocol';

interface DavResponse {
  href: string;
  propstat?: { prop?: { getlastmodified?: string } }[];
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: tagName => tagName === 'response' || tagName === 'propstat',
});

function convertResponse(
  { href, propstat = [] }: DavResponse,
  namespace: string,
): RemoteRecordInfo {
  const lastModified = propstat
    .map(({ prop }) => prop?.getlastmodified)
    .find(Boolean);
  return {
    recordName: `${namespace}.${href.slice(href.lastIndexOf('/') + 1)}`,
    updatedAt: Date.parse(lastModified ?? ''),
  };
}

/**
 * Lists the records in the `multistatus` body of a PROPFIND response. Any other
 * body throws, so that a proxy's error page is never read as an empty store.
 */
export function parseListing(
  xml: string,
  namespace: string,
): RemoteRecordInfo[] {
  try {
    const responses: DavResponse[] = parser.parse(xml).multistatus.response;
    return responses
      .map(response => convertResponse(response, namespace))
      .filter(({ recordName }) => isRecordName(recordName));
  } catch {
    throw new RemoteStoreError(
      'unreachable',
      'method=PROPFIND, body is not a multistatus document',
    );
  }
}
