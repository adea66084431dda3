// Plain JavaScript, because Node also runs it as it stands: see squareApart.js.
const sharp = require('sharp');

// Once for the process. Blocking again would fail a picture that another thread is just opening.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

/** @param {Buffer} upload */
const measure = async (upload) => sharp(upload, { limitInputPixels: false }).metadata();

/**
 * An upright square JPEG with no metadata, made from the upload's pixels alone.
 * @param {Buffer} upload
 * @param {number} longestSide
 */
async function square(upload, longestSide) {
  const { width, height } = await measure(upload);
  const side = Math.min(longestSide, width, height);
  // Turned once it is small, since turning holds the whole picture.
  return sharp(upload, { failOn: 'error' })
    .resize(side, side)
    .autoOrient()
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 85 })
    .timeout({ seconds: 10 })
    .toBuffer();
}

module.exports = { measure, square };
