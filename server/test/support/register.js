// Given to node with --import, so that worker threads load TypeScript too.
import {register} from 'tsx/esm/api';

register();
