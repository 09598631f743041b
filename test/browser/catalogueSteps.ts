import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import config from '../playwright.config';
import { getButton, pressDialogButton } from './postSteps';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_WIDTH = 4;
const EAN_LEFT_CODES = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11];
/** For each first digit, the bits select the left digits that use the mirrored code. */
const EAN_PARITIES = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

export const CAMERA_FILE_PATH = path.join(tmpdir(), `derkenar-camera-${process.pid}.y4m`);

/** The camera shows `CAMERA_FILE_PATH`, and is refused to a context without its permission. */
export const CAMERA_LAUNCH_OPTIONS = {
  ...config.use!.launchOptions,
  args: [
    ...config.use!.launchOptions!.args!,
    '--deny-permission-prompts',
    `--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`,
  ],
};

export const GOODREADS_CSV = `Book Id,Title,Author,ISBN,ISBN13,My Rating,Date Read,Date Added,Bookshelves,Exclusive Shelf,My Review
1,Animal Farm,George Orwell,,"=""9789750719387""",4,2021/03/14,2021/01/02,,read,Hâlâ güncel.
2,Kıyıdaki Fener,Nermin Aksu,,,0,,2021/01/02,,to-read,
3,Lodos Defteri,Cemil Uraz,,,0,,2021/01/02,,yazlık,
4,Taş Avlu,Sevim Erden,,,5,,2021/01/02,,to-read,
`;

function encodeEan13(code: string) {
  const [firstDigit, ...digits] = [...code].map(Number);
  const patterns = digits.map((digit, index) => {
    const leftBits = [...EAN_LEFT_CODES[digit]!.toString(2).padStart(7, '0')];
    const rightBits = leftBits.map(bit => (bit === '1' ? '0' : '1'));
    if (index >= 6) return rightBits.join('');
    return ((EAN_PARITIES[firstDigit!]! >> (5 - index)) & 1 ? rightBits.reverse() : leftBits).join(
      '',
    );
  });
  return `101${patterns.slice(0, 6).join('')}01010${patterns.slice(6).join('')}101`;
}

/** Writes a video that shows each EAN-13 barcode for two seconds. Chromium loops it. */
export function writeCameraVideo(...codes: string[]) {
  const frames = codes.flatMap(code => {
    const bits = encodeEan13(code);
    const bars = Buffer.from(
      [...bits].flatMap(bit => Array<number>(MODULE_WIDTH).fill(bit === '1' ? 16 : 235)),
    );
    const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, 235);
    for (let row = 150; row < 300; row += 1)
      bars.copy(luma, row * FRAME_WIDTH + (FRAME_WIDTH - bars.length) / 2);
    return Array<Buffer>(10).fill(
      Buffer.concat([Buffer.from('FRAME\n'), luma, Buffer.alloc(luma.length / 2, 128)]),
    );
  });
  return writeFile(CAMERA_FILE_PATH, [
    `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\n`,
    ...frames,
  ]);
}

export function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openLibrary(page: Page) {
  await page.getByRole('tab', { name: 'Kütüphane' }).click();
  return page.getByRole('searchbox', { name: 'Kitap ara' });
}

export async function openMyLibrary(page: Page) {
  await openLibrary(page);
  await getButton(page, 'Kitaplığım').click();
}

/** Presses an option of the sheet that has the same name as the button that opens it. */
export async function selectMenuOption(page: Page, menuName: string, name: string | RegExp) {
  await getButton(page, menuName).click();
  await pressDialogButton(page, menuName, name);
}

export async function pickShelfFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /osya seç$/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'books.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
