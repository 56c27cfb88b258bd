/** All the journeys, in one file, since Jest loads and warms up the whole app anew for each file. */
/* eslint-disable @typescript-eslint/no-require-imports */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import '../support/driver';

const folder = join(__dirname, '../journeys');

for (const file of readdirSync(folder)) describe(file, () => void require(join(folder, file)));
