import type { MediaVariant } from './mediaId';

export interface ImageEncoding {
  /** The longer edge, in pixels. */
  maxEdge: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export const IMAGE_ENCODINGS: Record<MediaVariant, ImageEncoding> = {
  display: { maxEdge: 1600, quality: 0.75 },
  thumbnail: { maxEdge: 480, quality: 0.6 },
};

/** A video's poster fills a whole card until playback starts. */
export const POSTER_ENCODING: ImageEncoding = { maxEdge: 960, quality: 0.6 };

/** Scales `size` down to `maxEdge`, keeping its aspect ratio. Never scales up. */
export function fitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
