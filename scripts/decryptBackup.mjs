// Decrypts a Doorpin backup with Node's standard library alone, following
// docs/backup.md. The passphrase is the first line of standard input.
import { Buffer } from 'node:buffer';
import { createDecipheriv, scryptSync } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const HEADER_BYTE_COUNT = 52;
const TAG_BYTE_COUNT = 16;

function deriveKey(header, passphrase) {
  return scryptSync(passphrase.normalize('NFKC'), header.subarray(28, 44), 32, {
    N: header.readUInt32BE(16),
    r: header.readUInt32BE(20),
    p: header.readUInt32BE(24),
    maxmem: 2 ** 28,
  });
}

function decryptSection(key, header, index, section) {
  const nonce = Buffer.concat([header.subarray(44), Buffer.alloc(4)]);
  nonce.writeUInt32BE(index, 8);
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
    authTagLength: TAG_BYTE_COUNT,
  });
  decipher.setAAD(header).setAuthTag(section.subarray(-TAG_BYTE_COUNT));
  const plaintext = decipher.update(section.subarray(0, -TAG_BYTE_COUNT));
  try {
    decipher.final();
  } catch {
    throw new Error(
      index === 0 ? 'Wrong passphrase' : `Corrupted section: index=${index}`,
    );
  }
  return plaintext;
}

function decryptFile(file, passphrase) {
  const header = file.subarray(0, HEADER_BYTE_COUNT);
  if (header.toString('latin1', 0, 12) !== 'DOORPIN\0\0\0\0\x01') {
    throw new Error('Invalid header: expected a Doorpin backup of format 1');
  }
  if (
    file.length < HEADER_BYTE_COUNT ||
    file.length !== header.readUInt32BE(12)
  ) {
    throw new Error(
      `File length differs from the header: got ${file.length} bytes`,
    );
  }
  const key = deriveKey(header, passphrase);
  const sections = [];
  for (let offset = HEADER_BYTE_COUNT; offset < file.length;) {
    const endOffset = offset + 4 + file.readUInt32BE(offset) + TAG_BYTE_COUNT;
    const section = file.subarray(offset + 4, endOffset);
    sections.push(decryptSection(key, header, sections.length, section));
    offset = endOffset;
  }
  return sections;
}

function extractBackup(backupPath, outputDirectory) {
  if (outputDirectory === undefined) {
    throw new Error('Usage: node decryptBackup.mjs BACKUP OUTPUT_DIRECTORY');
  }
  const [passphrase] = readFileSync(0, 'utf8').split(/\r?\n/);
  const [, manifest, ...jpegs] = decryptFile(
    readFileSync(backupPath),
    passphrase,
  );

  mkdirSync(outputDirectory, { recursive: true });
  const options = { mode: 0o600, flag: 'wx' };
  writeFileSync(join(outputDirectory, 'manifest.json'), manifest, options);
  JSON.parse(manifest).photoIds.forEach((photoId, index) => {
    const photoPath = join(outputDirectory, `${basename(photoId)}.jpg`);
    writeFileSync(photoPath, jpegs[index * 2], options);
  });
}

try {
  extractBackup(process.argv[2], process.argv[3]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
