import crypto from 'crypto';

const NAMESPACE_LENGTH = 32;

/** Anyone can read. Other methods need the header that hashes to the namespace. */
function checkAccess(request) {
  if (request.method === 'GET') {
    return 'granted';
  }
  const authorization = request.headersIn.Authorization;
  if (!authorization) {
    return 'denied';
  }
  const namespace = crypto
    .createHash('sha256')
    .update(authorization)
    .digest('hex')
    .slice(0, NAMESPACE_LENGTH);
  return request.uri.startsWith(`/records/${namespace}/`)
    ? 'granted'
    : 'denied';
}

/** nginx's gzip filter skips status 207, and every sync downloads a listing. */
function allowCompression(request) {
  if (request.status === 207) {
    request.status = 200;
  }
}

export default { allowCompression, checkAccess };
