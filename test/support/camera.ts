import { writeFile } from 'node:fs/promises';
import { barcodeStripes } from '@/dev/barcodes';

const [WIDTH, HEIGHT] = [640, 480];
const [BLACK, GREY, WHITE] = [16, 128, 235];
const THINNEST_BAR = 2;
const BAR_HEIGHT = 100;

/** A one-frame Y4M video: a plane of brightness with the stripes in its middle, and two planes of no colour. */
function videoOf(stripes: number[]) {
  const bars = Buffer.concat(stripes.map((width, at) => Buffer.alloc(width * THINNEST_BAR, at % 2 ? WHITE : BLACK)));
  const picture = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const corner = ((HEIGHT - BAR_HEIGHT) / 2) * WIDTH + (WIDTH - bars.length) / 2;
  for (let row = 0; row < BAR_HEIGHT; row++) bars.copy(picture, corner + row * WIDTH);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, picture, Buffer.alloc(picture.length / 2, GREY)]);
}

/** Chromium reads `file` again for every frame, so writing over it in place changes what an open camera sees. */
export async function fakeCamera(file: string) {
  await writeFile(file, videoOf([]));
  const film = (stripes: number[]) => writeFile(file, videoOf(stripes), { flag: 'r+' });
  return {
    chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    /** Holds an EAN-13, EAN-8, UPC-A or UPC-E in view. */
    show: (code: string) => film(barcodeStripes(code)),
    clear: () => film([]),
  };
}
