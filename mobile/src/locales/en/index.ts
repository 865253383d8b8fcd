export { common } from './common';
export { dollhouse } from './dollhouse';
export { tabs } from './tabs';
