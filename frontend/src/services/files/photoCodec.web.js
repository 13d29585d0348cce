import { lightTheme } from '../../styles/themes';

// expo-image-manipulator's web version resizes in a script loop that blocks the page for seconds.
export async function decodePhoto(uri) {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: photo.width,
    height: photo.height,
    async toJpeg({ width, height }, quality) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = lightTheme.colors.paper;
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(photo, 0, 0, width, height);
      const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
      return URL.createObjectURL(blob);
    },
    release: () => photo.close(),
  };
}
