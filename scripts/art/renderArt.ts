import { renderCompanion } from './renderCompanion.ts';
import { renderDollhouse } from './renderDollhouse.ts';
import { renderIcons } from './renderIcons.ts';

await renderDollhouse();
await renderCompanion();
await renderIcons();
