import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PACKAGE_NAME = 'app.inlay.widgets';
export const SOURCE_SET_DIRECTORY = 'android/app/src';
export const RESOURCE_DIRECTORY = `${SOURCE_SET_DIRECTORY}/main/res`;
export const KOTLIN_DIRECTORY = `${SOURCE_SET_DIRECTORY}/main/java/app/inlay/widgets`;

export function readText(relativePath: string): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, relativePath), 'utf8');
}

/** Paths relative to the project root, from all subdirectories. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.resolve(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => `${directory}/${name}`);
}

/** The first capture group of each match, without duplicates, sorted. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
}

/** Throws if the file is not well formed. */
export function parseXml(relativePath: string): Element {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(relativePath), 'text/xml')
    .documentElement!;
}

export function listElements(parent: Element, ...tagNames: string[]): Element[] {
  return tagNames.flatMap(tagName => [...parent.getElementsByTagName(tagName)]);
}

export function getName(element: Element): string {
  return element.getAttribute('android:name')!;
}

export const KOTLIN_FILES = listFiles(KOTLIN_DIRECTORY, /\.kt$/).map(filePath => {
  const code = readText(filePath).replace(/\/\*[^]*?\*\/|^\s*\/\/.*$/gm, '');
  return { path: filePath, packageName: /^package (\S+)/m.exec(code)![1], code };
});

export const KOTLIN_CODE = KOTLIN_FILES.map(file => file.code).join('\n');

/** Top-level classes that extend a class. */
export const KOTLIN_CLASSES = KOTLIN_FILES.flatMap(file =>
  [...file.code.matchAll(/^(abstract )?class (\w+)(?:\([^)]*\))?\s*:\s*(\w+)\(/gm)].map(
    ([, abstractModifier, name, superclassName]) => ({
      name,
      qualifiedName: `${file.packageName}.${name}`,
      superclassName,
      isAbstract: abstractModifier !== undefined,
      code: file.code,
    }),
  ),
);
