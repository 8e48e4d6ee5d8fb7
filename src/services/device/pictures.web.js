import { writeFile } from './files';

export async function storeShrunk(uri, side, place) {
  const whole = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, side / Math.max(whole.width, whole.height));
  const [width, height] = [whole.width, whole.height].map((length) => Math.ceil(length * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white',
    imageSmoothingQuality: 'high',
  });
  context.fillRect(0, 0, width, height);
  context.drawImage(whole, 0, 0, width, height);
  whole.close();
  await writeFile(...place, await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.75 }));
}

// A browser keeps nothing of a pick that a reload cut short.
export function clearPickerCache() {}

export function newestInPickerCache() {}
