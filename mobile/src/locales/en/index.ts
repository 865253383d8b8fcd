export { auth } from './auth';
export { common } from './common';
export { dates } from './dates';
export { dollhouse } from './dollhouse';
export { errors } from './errors';
export { sessionStart } from './sessionStart';
export { settings } from './settings';
export { tabs } from './tabs';
