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
  const short = Math.min(width, height);
  const side = Math.min(longestSide, short);
  // Cut first and turned last, so that no step holds more pixels than it must.
  return sharp(upload, { failOn: 'error' })
    .extract({ left: (width - short) >> 1, top: (height - short) >> 1, width: short, height: short })
    .resize(side, side)
    .autoOrient()
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 85 })
    .timeout({ seconds: 10 })
    .toBuffer();
}

module.exports = { measure, square };
