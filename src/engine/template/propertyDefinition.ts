import type { Layer } from '../../types/layer';
import type { FieldType } from '../expression/types';

/** The tab of the properties sheet. `content` is titled with the layer kind's label. */
export type PropertySection = 'content' | 'style' | 'position';

/** The object that stores the property: the layer itself, or its `props`, `gradient` or `shadow`. */
export type PropertyOwner = 'layer' | 'props' | 'gradient' | 'shadow';

export type PropertyValue = string | number | boolean;

export interface PropertyOption {
  readonly value: string;
  readonly label: string;
}

interface PropertyBase<Type extends string, Value> {
  readonly type: Type;
  /** The key within the owner. */
  readonly key: string;
  readonly label: string;
  readonly section: PropertySection;
  readonly defaultValue: Value;
  /** A property that does not apply has no control and is not evaluated. Omitted means that it always applies. */
  readonly appliesTo?: (layer: Layer) => boolean;
}

export interface NumberProperty extends PropertyBase<'number', number> {
  /** The slider's range. Typed and computed values may exceed it. */
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  /** Evaluated values are clamped to this interval. */
  readonly bounds: readonly [min: number, max: number];
  readonly unit?: 'dp' | 'degrees' | 'fraction';
  /** What 0 means, if it is a special value. */
  readonly zeroLabel?: string;
  /** If true, a null result stays null instead of becoming the default. */
  readonly isNullable?: boolean;
}

export interface TextProperty extends PropertyBase<'text', string> {
  /** The direct control, if it is not a text input. */
  readonly picker?: 'font' | 'bitmap' | 'iconSet' | 'iconBinding';
}

export interface EnumProperty extends PropertyBase<'enum', string> {
  readonly options: readonly PropertyOption[];
}

export type ColorProperty = PropertyBase<'color', string>;
export type BooleanProperty = PropertyBase<'boolean', boolean>;
/** A boolean field that is stored as source only; empty source means true. */
export type ConditionProperty = PropertyBase<'condition', string>;
/** A name that expressions refer to. Like an enum, it is not a field. */
export type IdentifierProperty = PropertyBase<'identifier', string>;

export type PropertyDeclaration =
  | NumberProperty
  | TextProperty
  | EnumProperty
  | ColorProperty
  | BooleanProperty
  | ConditionProperty
  | IdentifierProperty;

export type PropertyDefinition = PropertyDeclaration & {
  readonly owner: PropertyOwner;
  /** Unique within a layer kind: `x`, `props.width`, `shadow.x`. */
  readonly path: string;
};

export const IDENTIFIER_PATTERN = /^[A-Za-z_][A-Za-z0-9_]*$/;

/** Whether the property accepts expression source. */
export function isFieldProperty(property: PropertyDeclaration): boolean {
  return property.type !== 'enum' && property.type !== 'identifier';
}

/** How the property's source is compiled. */
export function getFieldType(property: PropertyDeclaration): FieldType {
  switch (property.type) {
    case 'number':
    case 'color':
    case 'condition':
      return property.type;
    case 'boolean':
      return 'condition';
    default:
      return 'text';
  }
}
