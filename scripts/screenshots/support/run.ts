import path from 'node:path';

import { runScripts } from '../../bench/runner';

void runScripts({ folder: path.dirname(__dirname), suffix: '.ts', cpuSlowdown: 1, heading: (name) => `\n${name}` });
