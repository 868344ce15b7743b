import nodeCrypto from 'node:crypto';

import { createCryptography } from '../../src/native/createCryptography';

/** The phone's adapter on `node:crypto`, for tests and benchmarks. */
export const nodeCryptography = createCryptography(nodeCrypto);
