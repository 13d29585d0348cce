import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';
import { hasTooManyPixels, shrunk, storePhoto, toStoredPhoto } from './photo.js';

const DISPLAY_P3 = 12;

/** libheif returns its errors, and gives a code to its successes too. */
function unlessFailed(result) {
  if (result.code && result.code !== libheif.heif_error_code.heif_error_Ok)
    throw new Error(result.message);
  return result;
}

/** The number by which a file with no profile names its primaries. Only the C API gives it. */
function primariesOf(handle) {
  const found = libheif._malloc(16);
  const error = found + 4;
  libheif.HEAPU32[found / 4] = 0;
  libheif._heif_image_handle_get_nclx_color_profile(error, handle.$$.ptr, found);
  const nclx = libheif.HEAPU32[found / 4];
  const primaries = nclx && libheif.HEAPU32[nclx / 4 + 1];
  if (nclx) libheif._heif_nclx_color_profile_free(nclx);
  libheif._free(found);
  return primaries;
}

async function profileOf(bytes, handle) {
  const { icc } = await sharp(bytes, { unlimited: true }).metadata();
  if (icc || primariesOf(handle) !== DISPLAY_P3) return icc;
  // sharp hands its own profile out only inside a picture.
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp can't be told the profile of raw pixels, but reads one from a JPEG (ICC.1, annex B). */
function withProfile(jpeg, profile) {
  const SEGMENT_BYTES = 65_519;
  const count = Math.ceil(profile.length / SEGMENT_BYTES);
  const segments = Array.from({ length: count }, (_, index) => {
    const part = profile.subarray(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES);
    const head = Buffer.from([0xff, 0xe2, 0, 0, ...Buffer.from('ICC_PROFILE\0'), index + 1, count]);
    head.writeUInt16BE(head.length - 2 + part.length, 2);
    return [head, part];
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments.flat(), jpeg.subarray(2)]);
}

/** Closes up the padding between rows where they lie, since a copy would double the memory. */
function asImage({ data, width, height, stride }, channels) {
  const row = width * channels;
  for (let y = 1; y < height && stride > row; y += 1)
    data.copyWithin(y * row, y * stride, y * stride + row);
  return sharp(data.subarray(0, row * height), { raw: { width, height, channels } });
}

async function store(handle, profile) {
  const layout = libheif.heif_image_handle_has_alpha_channel(handle) ? 'RGBA' : 'RGB';
  // The decoder applies the rotation itself.
  const decoded = await libheif.heif_js_decode_image2(
    handle,
    libheif.heif_colorspace.heif_colorspace_RGB,
    libheif.heif_chroma[`heif_chroma_interleaved_${layout}`],
  );
  const [pixels] = unlessFailed(decoded).channels;
  try {
    const image = shrunk(asImage(pixels, layout.length), pixels);
    if (!profile) return await toStoredPhoto(image);
    const jpeg = await image.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
    return await storePhoto(withProfile(jpeg, profile));
  } finally {
    libheif.heif_image_release(decoded.image);
  }
}

export async function inspect(bytes) {
  const file = libheif.heif_context_alloc();
  let handle;
  try {
    unlessFailed(libheif.heif_context_read_from_memory(file, bytes));
    handle = unlessFailed(libheif.heif_js_context_get_primary_image_handle(file));
    const width = libheif.heif_image_handle_get_width(handle);
    const height = libheif.heif_image_handle_get_height(handle);
    if (hasTooManyPixels({ width, height })) return { refusal: 'image_pixels' };
    return await store(handle, await profileOf(bytes, handle));
  } finally {
    if (handle) libheif.heif_image_handle_release(handle);
    libheif.heif_context_free(file);
  }
}
