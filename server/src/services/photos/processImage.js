import sharp from 'sharp';

import { HttpError } from '../../HttpError.js';

const MAX_PIXEL_COUNT = 25_000_000;
const FULL_IMAGE_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 800;

// Uploads are untrusted, so no other decoder (SVG, TIFF, HEIF) may parse them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

function throwInvalidImageError(cause) {
  throw new HttpError(
    422,
    'INVALID_IMAGE',
    'The photo is not a complete JPEG, PNG or WebP image.',
    { cause },
  );
}

// sharp writes no metadata unless asked to, which removes the GPS position.
function encodeJpeg(bytes, maxEdgePx) {
  return sharp(bytes)
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
}

async function readDimensions(bytes) {
  // The caller checks the pixel count itself, to report it under its own code.
  return sharp(bytes, { limitInputPixels: false }).metadata();
}

/**
 * Re-encodes uploaded bytes as two upright JPEGs without metadata.
 * @returns {Promise<{fullImage: Buffer, thumbnail: Buffer, width: number, height: number}>}
 */
export async function processImage(bytes) {
  const { width, height } = await readDimensions(bytes).catch(
    throwInvalidImageError,
  );
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      422,
      'TOO_MANY_PIXELS',
      `The photo has ${width} x ${height} pixels. The limit is ${MAX_PIXEL_COUNT}.`,
    );
  }
  const [fullImage, thumbnail] = await Promise.all([
    encodeJpeg(bytes, FULL_IMAGE_EDGE_PX),
    encodeJpeg(bytes, THUMBNAIL_EDGE_PX),
  ]).catch(throwInvalidImageError);
  return {
    fullImage: fullImage.data,
    thumbnail: thumbnail.data,
    width: fullImage.info.width,
    height: fullImage.info.height,
  };
}
