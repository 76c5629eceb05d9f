import {build} from './lib/build.js';
import {install} from './lib/install.js';

await install();
await build();
// npm moves to the project's root, but paths on the command line mean the caller's folder.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../server/dist/cli.js');
