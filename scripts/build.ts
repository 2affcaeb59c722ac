// Writes the installable web build to dist/.
import { readFileSync, writeFileSync } from 'node:fs';

import { exportWeb } from './expo';
import { writeServiceWorker } from './serviceWorker';

// Added here, and not in public/index.html, because the dev server has no worker to register.
const REGISTER = `<script>addEventListener('load', () => navigator.serviceWorker?.register('sw.js'))</script>`;

exportWeb('.', 'dist');
writeFileSync(
  'dist/index.html',
  readFileSync('dist/index.html', 'utf8').replace('</body>', `${REGISTER}</body>`),
);
void writeServiceWorker('dist');
