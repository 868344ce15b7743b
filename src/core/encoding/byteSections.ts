/** A section is a big-endian 32-bit length followed by that many bytes. */
export const LENGTH_BYTE_COUNT = 4;

/** Fills a buffer of `byteCount` bytes from the start. */
export class ByteWriter {
  readonly bytes: Uint8Array;
  offset = 0;

  constructor(byteCount: number) {
    this.bytes = new Uint8Array(byteCount);
  }

  writeBytes(bytes: Uint8Array): void {
    this.bytes.set(bytes, this.offset);
    this.offset += bytes.length;
  }

  writeSection(section: Uint8Array): void {
    new DataView(this.bytes.buffer).setUint32(this.offset, section.length);
    this.offset += LENGTH_BYTE_COUNT;
    this.writeBytes(section);
  }
}

/** Reads `bytes` in order, without copying. A read past the end throws. */
export class ByteReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset: number = 0,
  ) {}

  readBytes(byteCount: number): Uint8Array {
    const bytes = this.bytes.subarray(this.offset, this.offset + byteCount);
    if (bytes.length < byteCount) {
      throw new Error(
        `Truncated input: expected ${byteCount} bytes, got ${bytes.length}`,
      );
    }
    this.offset += byteCount;
    return bytes;
  }

  readSection(): Uint8Array {
    const { buffer, byteOffset } = this.readBytes(LENGTH_BYTE_COUNT);
    return this.readBytes(new DataView(buffer, byteOffset).getUint32(0));
  }
}
