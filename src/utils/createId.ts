import { nanoid } from '@reduxjs/toolkit';

const ID_LENGTH = 16;

/** A random id that is also a valid file name. */
export function createId(): string {
  return nanoid(ID_LENGTH);
}
