// Renders every app, launch and notification icon from assets/icon.svg.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const SOURCE_SIZE_PX = 1024;
const IOS_CATALOG = 'ios/Fudebako/Images.xcassets';
const IOS_LAUNCH_ICON_SIZE_PT = 120;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Android shows the middle two thirds of an adaptive or launch icon. */
const ADAPTIVE_MARGIN_PX = SOURCE_SIZE_PX / 4;
const NOTIFICATION_REGION = { left: 152, top: 134, width: 720, height: 720 };
const ROUNDED_MASK = Buffer.from(
  '<svg width="1024" height="1024"><rect width="1024" height="1024" rx="230"/></svg>',
);

const FOREGROUND_STYLESHEET = '.background { display: none }';
const SILHOUETTE_STYLESHEET = `
  * { fill: white }
  .background, .cutout, .cutout * { fill: black }
  .cutout { stroke: black; stroke-width: 2 }
  .separated { stroke: black; stroke-width: 44; paint-order: stroke }
`;

function renderSource(stylesheet) {
  return sharp(SOURCE_PATH, { svg: { stylesheet } }).png();
}

async function renderSilhouette() {
  const alphaChannel = await renderSource(SILHOUETTE_STYLESHEET)
    .extractChannel('red')
    .toBuffer();
  const size = { width: SOURCE_SIZE_PX, height: SOURCE_SIZE_PX };
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .joinChannel(alphaChannel)
    .png()
    .toBuffer();
}

function addAdaptiveMargin(png) {
  const marginPx = ADAPTIVE_MARGIN_PX;
  return sharp(png)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: 'transparent',
    })
    .toBuffer();
}

async function writeIcon(path, png, sizePx) {
  await mkdir(dirname(path), { recursive: true });
  await sharp(png).resize(sizePx).png({ compressionLevel: 9 }).toFile(path);
}

async function writeIosIcons(foreground) {
  // The App Store refuses a primary icon that has an alpha channel.
  const opaqueIcon = await renderSource().removeAlpha().toBuffer();
  const roundedIcon = await renderSource()
    .composite([{ input: ROUNDED_MASK, blend: 'dest-in' }])
    .toBuffer();
  const icons = [
    ['AppIcon.appiconset/AppIcon', opaqueIcon, SOURCE_SIZE_PX],
    ['AppIcon.appiconset/AppIconDark', foreground, SOURCE_SIZE_PX],
    ...[2, 3].map(scale => [
      `LaunchIcon.imageset/LaunchIcon@${scale}x`,
      roundedIcon,
      IOS_LAUNCH_ICON_SIZE_PT * scale,
    ]),
  ];
  for (const [name, png, sizePx] of icons) {
    await writeIcon(`${IOS_CATALOG}/${name}.png`, png, sizePx);
  }
}

async function writeAndroidIcons(foreground) {
  const silhouette = await renderSilhouette();
  const adaptiveIcon = await addAdaptiveMargin(foreground);
  const monochromeIcon = await addAdaptiveMargin(silhouette);
  const notificationIcon = await sharp(silhouette)
    .extract(NOTIFICATION_REGION)
    .toBuffer();
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const icons = [
      [`mipmap-${density}/ic_launcher_foreground`, adaptiveIcon, 108],
      [`mipmap-${density}/ic_launcher_monochrome`, monochromeIcon, 108],
      [`drawable-${density}/ic_notification`, notificationIcon, 24],
      [`drawable-${density}/launch_icon`, adaptiveIcon, 240],
    ];
    for (const [name, png, sizeDp] of icons) {
      await writeIcon(`${ANDROID_RESOURCES}/${name}.png`, png, sizeDp * scale);
    }
  }
}

const foregroundPng = await renderSource(FOREGROUND_STYLESHEET).toBuffer();
await writeIosIcons(foregroundPng);
await writeAndroidIcons(foregroundPng);
