import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

/** The bottom sheet library prints these whenever it mounts under Jest. */
const SHEET_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
];

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SHEET_WARNINGS.some(warning => String(message).startsWith(warning))) {
    printWarning(message, ...details);
  }
};
