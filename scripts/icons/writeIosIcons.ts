import sharp, { type Sharp } from 'sharp';

import { ICON_IDS } from '../../src/models/settings';
import {
  APP_ICON_MARK_SCALE,
  APP_ICONS,
  type AppIconDesign,
} from '../../src/styles/appIcons';
import { getMarkOffset, VIEW_BOX_SIZE } from './markLayout';
import { writeAsset } from './writeAsset';

const APP_CATALOG = 'ios/Doorpin/Images.xcassets';
const WATCH_CATALOG = 'ios/DoorpinWatch/Assets.xcassets';
const WIDGET_CATALOG = 'ios/DoorpinWidget/Assets.xcassets';

const APP_ICON_PIXEL_SIZE = 1024;
const LAUNCH_LOGO_POINT_SIZE = 108;
const WIDGET_LOGO_POINT_SIZE = 34;
const DISPLAY_SCALES = [1, 2, 3];

function renderMark(
  { markColor, markPath }: AppIconDesign,
  pixelSize: number,
  scale: number,
): Sharp {
  const offset = getMarkOffset(scale);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg"
      width="${pixelSize}" height="${pixelSize}"
      viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
      <path d="${markPath}" fill="${markColor}" fill-rule="evenodd"
        transform="translate(${offset} ${offset}) scale(${scale})" />
    </svg>`;
  return sharp(Buffer.from(svg));
}

function writeContents(setDirectory: string, contents: object): Promise<void> {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  return writeAsset(`${setDirectory}/Contents.json`, `${json}\n`);
}

async function writeAppIconSet(
  setDirectory: string,
  design: AppIconDesign,
  platform: 'ios' | 'watchos',
): Promise<void> {
  const filename = 'icon.png';
  // `flatten` removes the alpha channel, which App Store Connect rejects.
  const png = await renderMark(design, APP_ICON_PIXEL_SIZE, APP_ICON_MARK_SCALE)
    .flatten({ background: design.backgroundColor })
    .png()
    .toBuffer();
  await writeAsset(`${setDirectory}/${filename}`, png);
  const size = `${APP_ICON_PIXEL_SIZE}x${APP_ICON_PIXEL_SIZE}`;
  await writeContents(setDirectory, {
    images: [{ filename, idiom: 'universal', platform, size }],
  });
}

async function writeLogoSet(
  setDirectory: string,
  pointSize: number,
  renderingIntent: 'original' | 'template',
): Promise<void> {
  const images = [];
  for (const scale of DISPLAY_SCALES) {
    const filename = `logo@${scale}x.png`;
    const png = await renderMark(APP_ICONS[1], pointSize * scale, 1)
      .png()
      .toBuffer();
    await writeAsset(`${setDirectory}/${filename}`, png);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(setDirectory, {
    images,
    properties: { 'template-rendering-intent': renderingIntent },
  });
}

export async function writeIosIcons(): Promise<void> {
  for (const iconId of ICON_IDS) {
    const setName = iconId === 1 ? 'AppIcon' : `AppIcon${iconId}`;
    const setDirectory = `${APP_CATALOG}/${setName}.appiconset`;
    await writeAppIconSet(setDirectory, APP_ICONS[iconId], 'ios');
  }
  await writeAppIconSet(
    `${WATCH_CATALOG}/AppIcon.appiconset`,
    APP_ICONS[1],
    'watchos',
  );
  await writeLogoSet(
    `${APP_CATALOG}/LaunchLogo.imageset`,
    LAUNCH_LOGO_POINT_SIZE,
    'original',
  );
  await writeLogoSet(
    `${WIDGET_CATALOG}/Logo.imageset`,
    WIDGET_LOGO_POINT_SIZE,
    'template',
  );
}
