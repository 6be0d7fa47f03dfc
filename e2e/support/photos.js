import { expect } from '@playwright/test';
import times from 'lodash/times';

const SCENES = [
  { sky: '#5b9bd8', haze: '#dcebf5', land: '#3f5d3a', frame: '#e4572e' },
  { sky: '#4a4e8f', haze: '#f7b267', land: '#4b3a3f', frame: '#f2f2f2' },
  { sky: '#8fa6ad', haze: '#e3e9e4', land: '#2c4a3e', frame: '#f2c230' },
];

function drawTrees(color) {
  return times(46, index => {
    const x = (index * 211) % 1500;
    const height = 130 + ((index * 67) % 150);
    return `<path d="M${x} ${720 - height}l${height / 4} ${height}h${-height / 2}z" fill="${color}" opacity=".7"/>`;
  }).join('');
}

function drawWheel(x) {
  const spokes = times(
    12,
    index =>
      `<path d="M${x} 550v300" transform="rotate(${index * 15} ${x} 700)" stroke="#aaa" stroke-width="1.5"/>`,
  );
  return `${spokes.join('')}<circle cx="${x}" cy="700" r="158" stroke="#161616" stroke-width="32"/>`;
}

function drawScene({ sky, haze, land, frame }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="1000">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".6" stop-color="${haze}"/></linearGradient>
    <filter id="blur"><feGaussianBlur stdDeviation="7"/></filter>
    <rect width="1500" height="1000" fill="url(#sky)"/>
    <g filter="url(#blur)">
      <path d="M-20 520l260-250 190 160 270-260 300 290 190-150 330 250v200H-20z" fill="${land}" opacity=".35"/>
      ${drawTrees(land)}
      <path d="M-20 690h1540v330H-20z" fill="${land}"/>
      <path d="M-20 820q760-70 1540-20v150q-760-20-1540 40z" fill="#9b7b58"/>
      <ellipse cx="750" cy="876" rx="460" ry="14" opacity=".4"/>
    </g>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${drawWheel(480)}${drawWheel(1020)}
      <path d="M1020 700L890 410l40-12M640 570l-36-130m-48-6h92M680 715l52 44" stroke="#1d1d1d" stroke-width="20"/>
      <path d="M680 715H480l165-125 268-128zL636 556" stroke="${frame}" stroke-width="26"/>
    </g>
  </svg>`;
}

async function encodeAsJpeg(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Draws a bike on a trail as a JPEG file. `index` picks the colors. */
export async function createPhotoFile(page, index = 0) {
  const svg = drawScene(SCENES[index % SCENES.length]);
  return {
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await page.evaluate(encodeAsJpeg, svg), 'base64'),
  };
}

/** Adds `photoCount` photos on the open Photos screen. */
export async function addPhotos(phone, photoCount) {
  const files = await Promise.all(
    times(photoCount, index => createPhotoFile(phone.page, index)),
  );
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Add photos');
  await (await fileChooser).setFiles(files);
}

/** Waits until the button with this `label` shows a decoded photo from `createPhotoFile`. */
export function expectLoadedPhoto(phone, label) {
  const image = phone.getButton(label).locator('img');
  return expect(image).toHaveJSProperty('naturalWidth', 1500);
}
