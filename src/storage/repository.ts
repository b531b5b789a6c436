import type { ZodType } from 'zod';
import type { Unsubscribe } from '../types/subscription';

/** One JSON file. */
export interface DocumentRepository<Value> {
  /** Resolves to the default value if the file is absent or unusable. Cached after the first call. */
  read(): Promise<Value>;
  /** Updates are serialised. Nothing is written if `getNextValue` returns its argument. */
  update(getNextValue: (value: Value) => Value): Promise<Value>;
  subscribe(listener: () => void): Unsubscribe;
}

/** A directory with one JSON file per record. */
export interface CollectionRepository<Item extends { readonly id: string }> {
  /** Resolves to null if the file is absent or unusable. Cached after the first call. */
  read(id: string): Promise<Item | null>;
  readAll(): Promise<Item[]>;
  write(item: Item): Promise<void>;
  /** Updates are serialised. Does nothing if the record does not exist. */
  update(id: string, getNextItem: (item: Item) => Item): Promise<void>;
  remove(id: string): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export interface DocumentDefinition<Value> {
  readonly path: string;
  readonly schema: ZodType<Value>;
  readonly defaultValue: Value;
}

export interface CollectionDefinition<Item extends { readonly id: string }> {
  readonly directory: string;
  readonly schema: ZodType<Item>;
}
