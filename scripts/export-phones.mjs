// Builds the Android and iOS bundles, which catches imports that only the web accepts.
import { expo } from './tools.mjs';

expo('export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones');
console.log('The Android and iOS bundles are in dist/phones.');
