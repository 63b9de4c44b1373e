import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Collection } from '@models/common/Collection';
import type { QueryShape } from '@models/common/Query';

export interface DeclaredQuery {
  collection: string;
  shape: QueryShape;
}

export interface Catalogue {
  collections: Collection[];
  queries: DeclaredQuery[];
}

const SOURCE_FOLDERS = ['src', 'functions/src'];
const DECLARATION = /(?<!function )\bdefine(Collection|Query)[<(]/g;

const isQuery = (value: object): value is DeclaredQuery =>
  typeof value === 'function' && 'shape' in value;
const isCollection = (value: object): value is Collection =>
  'unindexed' in value;

async function declaredIn(file: string): Promise<object[]> {
  const expected = readFileSync(file, 'utf8').match(DECLARATION)?.length;
  if (!expected) {
    return [];
  }
  const exported = Object.values(await import(pathToFileURL(file).href)).map(
    Object,
  );
  const declared = exported.filter(
    value => isQuery(value) || isCollection(value),
  );
  if (declared.length !== expected) {
    throw new Error(
      `${file} must export each collection and query that it defines.`,
    );
  }
  return declared;
}

/** Every collection and query that the app and the server define. */
export async function readCatalogue(): Promise<Catalogue> {
  const files = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(name => /\.tsx?$/.test(name))
      .map(name => path.resolve(folder, name)),
  );
  const declared = (await Promise.all(files.map(declaredIn))).flat();
  return {
    collections: declared.filter(isCollection),
    queries: declared.filter(isQuery),
  };
}
