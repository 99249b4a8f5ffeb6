import { writeFile } from 'node:fs/promises';
import { barcodeStripes } from '@/dev/barcodes';

const [WIDTH, HEIGHT] = [640, 480];
const [BLACK, GREY, WHITE] = [16, 128, 235];
const THINNEST_BAR = 2;
const BAR_HEIGHT = 60;

/** An EAN-13, EAN-8, UPC-A or UPC-E, with its middle at this pixel of the picture: inside the frame, unless told. */
interface Label {
  code: string;
  x?: number;
  y?: number;
}

/** A one-frame Y4M video: a plane of brightness with the labels' stripes, and two planes of no colour. */
function videoOf(labels: Label[]) {
  const picture = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (const { code, x = WIDTH / 2, y = 200 } of labels) {
    const stripes = barcodeStripes(code).map((width, at) => Buffer.alloc(width * THINNEST_BAR, at % 2 ? WHITE : BLACK));
    const bars = Buffer.concat(stripes);
    const corner = (y - BAR_HEIGHT / 2) * WIDTH + x - bars.length / 2;
    for (let row = 0; row < BAR_HEIGHT; row++) bars.copy(picture, corner + row * WIDTH);
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, picture, Buffer.alloc(picture.length / 2, GREY)]);
}

/** Chromium reads `file` again for every frame, so writing over it in place changes what an open camera sees. */
export async function fakeCamera(file: string) {
  await writeFile(file, videoOf([]));
  const film = (labels: Label[]) => writeFile(file, videoOf(labels), { flag: 'r+' });
  return {
    chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    film,
    show: (code: string) => film([{ code }]),
    clear: () => film([]),
  };
}
