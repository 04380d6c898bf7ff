import { existsSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../app.json';

// Only a native build reads these files, and it fails without one.
test.each([...new Set(JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g))])(
  'app.json refers to the existing file %s',
  (assetPath) => {
    expect(existsSync(path.join(__dirname, '..', assetPath))).toBe(true);
  },
);
