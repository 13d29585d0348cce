import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function render(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Decodes a photo upright. `toJpeg` gives a temporary file; `release` frees the pixels. */
export async function decodePhoto(uri) {
  const photo = await render(ImageManipulator.manipulate(uri));
  return {
    width: photo.width,
    height: photo.height,
    async toJpeg(size, quality) {
      const resized = await render(ImageManipulator.manipulate(photo).resize(size));
      try {
        return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        resized.release();
      }
    },
    release: () => photo.release(),
  };
}
