export interface JpegOptions {
  /** Upper bound of the longer edge in pixels. Smaller images keep their size. */
  maxDimension: number;
  /** 0 to 100. */
  quality: number;
}

export interface Images {
  /**
   * Opens the photo library and resolves the bytes of each selected file; none
   * on cancel. The picker's temporary files are deleted before it settles.
   */
  pickImages(maxCount: number): Promise<Uint8Array[]>;
  /**
   * Re-encodes an image file as an upright JPEG without metadata. Rejects when
   * `fileBytes` cannot be decoded.
   */
  encodeJpeg(fileBytes: Uint8Array, options: JpegOptions): Promise<Uint8Array>;
}
