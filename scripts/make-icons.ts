// Draws the phone projects' icon files from app/src/assets/icon.svg.
import {readFileSync} from 'node:fs';
import {closeBrowser, launchBrowser} from '../e2e/support/browser';

const ANDROID_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const IOS_IMAGES = 'app/ios/BidFinder/Images.xcassets';

const svg = readFileSync('app/src/assets/icon.svg', 'utf8');
const page = await (await launchBrowser()).newPage();

async function draw(
  path: string,
  size: number,
  drawing: string,
  omitBackground: boolean,
): Promise<void> {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="margin: 0; line-height: 0">${drawing}</body>`);
  await page.screenshot({path, omitBackground});
}

for (const [density, size] of Object.entries(ANDROID_SIZES)) {
  await draw(`app/android/app/src/main/res/mipmap-${density}/ic_launcher.png`, size, svg, true);
}
await draw(`${IOS_IMAGES}/LaunchMark.imageset/mark.png`, 360, svg, true);
// The App Store wants a square with no transparency, and rounds it itself.
await draw(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`, 1024, svg.replace(' rx="24"', ''), false);
await closeBrowser();
