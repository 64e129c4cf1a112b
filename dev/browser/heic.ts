const HEIC_FILE_TYPE = /^ftyp(heic|heix|heim|heis|hevc|mif1|msf1)$/;

/** Reads the `ftyp` box, because browsers give a HEIC file no reliable MIME type. */
export async function isHeicFile(file: Blob): Promise<boolean> {
  return HEIC_FILE_TYPE.test(await file.slice(4, 12).text());
}
