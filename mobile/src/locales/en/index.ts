export { common } from './common';
export { dollhouse } from './dollhouse';
