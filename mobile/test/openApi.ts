import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

const document = parse(readFileSync(join(__dirname, '../../backend/openapi.yaml'), 'utf8'));

export function getSchemaProperty(schemaName: string, propertyName: string) {
  return document.components.schemas[schemaName].properties[propertyName];
}
