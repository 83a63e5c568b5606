/** Draws both phones' icons and boot splash from the mark. Run it from the project's root. */
import {mkdir, readFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {execFileSync} from 'node:child_process';
import sharp, {type Sharp} from 'sharp';
import {colors} from '../src/styles/tokens';

const MARK = 'src/assets/brand/mark.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON = 'ios/Highpost/Images.xcassets/AppIcon.appiconset/icon.png';
const SPLASH_MARK_POINTS = 96;

interface Icon {
  side: number;
  markSide: number;
  /** SVG drawn under the mark. */
  plate?: string;
}

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ANDROID_ICONS: Record<string, Icon> = {
  ic_launcher: {
    side: 48,
    markSide: 30,
    plate: '<rect x="2" y="2" width="44" height="44" rx="8"/>',
  },
  ic_launcher_round: {
    side: 48,
    markSide: 28,
    plate: '<circle cx="24" cy="24" r="22"/>',
  },
  // A launcher may crop everything outside the central circle of 66.
  ic_launcher_foreground: {side: 108, markSide: 48},
};

const mark = await readFile(MARK, 'utf8');

function draw({side, markSide, plate = ''}: Icon, scale: number): Sharp {
  const margin = (side - markSide) / 2;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${side * scale}" height="${side * scale}" viewBox="0 0 ${side} ${side}">
        <g fill="${colors.page}">${plate}</g>
        <svg x="${margin}" y="${margin}" width="${markSide}" height="${markSide}">${mark}</svg>
      </svg>`),
  );
}

async function save(picture: Sharp, path: string) {
  await mkdir(dirname(path), {recursive: true});
  await picture.png({compressionLevel: 9}).toFile(path);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [name, icon] of Object.entries(ANDROID_ICONS)) {
    await save(
      draw(icon, scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
    );
  }
}

// The App Store refuses an icon with an alpha channel.
await save(
  draw({side: 1024, markSide: 704}, 1).flatten({background: colors.page}),
  IOS_ICON,
);

execFileSync(
  'react-native-bootsplash',
  [
    'generate',
    MARK,
    '--platforms=android,ios',
    `--background=${colors.page}`,
    `--logo-width=${SPLASH_MARK_POINTS}`,
    // These copies serve a splash animated in JavaScript, which the app does not have.
    '--assets-output=.cache/bootsplash',
  ],
  {stdio: 'inherit'},
);
