import { create as createFont } from 'fontkit';
import { readFileSync } from 'node:fs';

export function readBundledFont(weight: '400Regular' | '700Bold') {
  const fileName = require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
  return createFont(readFileSync(fileName));
}
