import { DEFAULT_TEMPLATE_NAME } from '../../constants/defaultTemplateName';

const MAX_STEM_LENGTH = 60;

/** `name` without the characters that Android or Windows forbids in a file name. Never empty. */
export function createFileStem(name: string): string {
  const words = name.replace(/[\s"*/:<>?\\|]+/g, ' ').replace(/^[. ]+/, '');
  return [...words].slice(0, MAX_STEM_LENGTH).join('').trim() || DEFAULT_TEMPLATE_NAME;
}
