// Bundles the server into one file that needs nothing but Node, with the fonts of its pages.
import { defineConfig } from 'tsdown';

const inter = 'node_modules/@expo-google-fonts/inter';

export default defineConfig({
  entry: 'server/main.ts',
  outDir: 'dist/server',
  platform: 'node',
  target: 'node24',
  dts: false,
  logLevel: 'warn',
  // pg tries its optional native driver only on request.
  deps: { neverBundle: ['pg-native'], onlyBundle: false },
  outputOptions: { codeSplitting: false },
  copy: {
    from: [`${inter}/{400Regular,600SemiBold,800ExtraBold}/*.ttf`, `${inter}/LICENSE_FONT`],
    to: 'dist/server/fonts',
  },
});
