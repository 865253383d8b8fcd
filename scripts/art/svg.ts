import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, XMLSerializer, type Element } from '@xmldom/xmldom';

export const ART_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/assets/art');

export type Bounds = { x: number; y: number; width: number; height: number };
export type VectorPath = { d: string; fill: string; opacity: number };

/** Returns the root element of `mobile/assets/art/<name>.svg`. */
export function readSvg(name: string): Element {
  const source = readFileSync(path.join(ART_DIRECTORY, `${name}.svg`), 'utf8');
  const root = new DOMParser().parseFromString(source, 'image/svg+xml').documentElement;
  if (root === null) throw new Error(`${name}.svg has no root element`);
  return root;
}

function getAttribute(element: Element, name: string): string {
  const value = element.getAttribute(name);
  if (value === null) throw new Error(`<${element.tagName}> has no ${name} attribute`);
  return value;
}

export function getViewBox(svg: Element): Bounds {
  const [x = 0, y = 0, width = 0, height = 0] = getAttribute(svg, 'viewBox').split(' ').map(Number);
  return { x, y, width, height };
}

function listGroups(svg: Element): Element[] {
  return [...svg.getElementsByTagName('g')].filter((group) => group.parentNode === svg);
}

/** Lists the ids of the top-level groups in paint order. */
export function listGroupIds(svg: Element): string[] {
  return listGroups(svg).map((group) => getAttribute(group, 'id'));
}

/** Returns a copy of `svg` whose only top-level groups are `groupIds`. */
export function selectGroups(svg: Element, groupIds: string[]): Element {
  const missingId = groupIds.find((id) => !listGroupIds(svg).includes(id));
  if (missingId !== undefined) throw new Error(`SVG has no top-level group "${missingId}"`);

  const copy = svg.cloneNode(true) as Element;
  for (const group of listGroups(copy)) {
    if (!groupIds.includes(getAttribute(group, 'id'))) copy.removeChild(group);
  }
  return copy;
}

export function listPaths(svg: Element): VectorPath[] {
  return [...svg.getElementsByTagName('path')].map((element) => ({
    d: getAttribute(element, 'd'),
    fill: getAttribute(element, 'fill'),
    opacity: Number(element.getAttribute('opacity') ?? 1),
  }));
}

/** Returns a copy of `svg` that has the same viewBox and draws only `paths`. */
export function replacePaths(svg: Element, paths: VectorPath[]): Element {
  const copy = selectGroups(svg, []);
  for (const vectorPath of paths) {
    const element = svg.getElementsByTagName('path')[0]?.cloneNode(false) as Element;
    for (const [name, value] of Object.entries(vectorPath)) {
      element.setAttribute(name, String(value));
    }
    copy.appendChild(element);
  }
  return copy;
}

/** Serializes the `bounds` region of `svg` at `scale` pixels per viewBox unit. */
export function serializeSvg(svg: Element, scale: number, bounds: Bounds): Buffer {
  const copy = svg.cloneNode(true) as Element;
  copy.setAttribute('viewBox', `${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`);
  copy.setAttribute('width', String(bounds.width * scale));
  copy.setAttribute('height', String(bounds.height * scale));
  return Buffer.from(new XMLSerializer().serializeToString(copy));
}
