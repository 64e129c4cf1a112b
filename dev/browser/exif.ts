import { parse } from 'exifr';

function toDegrees(value: unknown): unknown {
  return Array.isArray(value) ? value[0] + value[1] / 60 + value[2] / 3600 : value;
}

/** Returns tags as the iOS picker does: dates as EXIF text, and unsigned degrees with a `…Ref`. */
export async function readExif(bytes: ArrayBuffer): Promise<Record<string, unknown> | null> {
  // exifr rejects for a format that it cannot read, which is a file without usable tags.
  const tags = await parse(bytes, { reviveValues: false, translateValues: false }).catch(
    () => null,
  );
  if (!tags) return null;
  return {
    ...tags,
    DateTime: tags.ModifyDate,
    DateTimeDigitized: tags.CreateDate,
    GPSLatitude: toDegrees(tags.GPSLatitude),
    GPSLongitude: toDegrees(tags.GPSLongitude),
  };
}
