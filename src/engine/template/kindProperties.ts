import { DEFAULT_FONT_ID, DEFAULT_ICON_SET_IDS } from '../../constants/defaultAssets';
import { MAX_SERIES_COUNT } from '../../constants/limits';
import type {
  Alignment,
  BitmapProps,
  GroupProps,
  IconMode,
  Layer,
  LayerKind,
  ProgressProps,
  ShapeProps,
  TextProps,
} from '../../types/layer';
import { declareAngle, declareBoundedNumber, declareEnum, declareLength, UNBOUNDED } from './propertyBuilders';
import type { NumberProperty, PropertyDeclaration } from './propertyDefinition';

function isShapeOfType(...types: ShapeProps['type'][]): (layer: Layer) => boolean {
  return layer => layer.kind === 'shape' && types.includes(layer.props.type);
}

function isProgressOfStyle(...styles: ProgressProps['style'][]): (layer: Layer) => boolean {
  return layer => layer.kind === 'progress' && styles.includes(layer.props.style);
}

function isRowOrColumn(layer: Layer): boolean {
  return 'layout' in layer.props && layer.props.layout !== 'overlay';
}

function declareWidth(defaultValue: number): NumberProperty {
  return declareLength('width', 'Width', 'position', defaultValue, 400);
}

function declareHeight(defaultValue: number): NumberProperty {
  return declareLength('height', 'Height', 'position', defaultValue, 400);
}

function declareArcAngles(startAngle: number, appliesTo: (layer: Layer) => boolean): NumberProperty[] {
  return [
    { ...declareAngle('startAngle', 'Start angle', 'content', startAngle, -180), appliesTo },
    { ...declareAngle('sweepAngle', 'Sweep', 'content', 270, 0), bounds: [-360, 360], appliesTo },
  ];
}

function declareProgressNumber(key: string, label: string, defaultValue: number): NumberProperty {
  return {
    ...declareBoundedNumber(key, label, 'content', defaultValue, { min: 0, max: 100, step: 1 }),
    bounds: UNBOUNDED,
    isNullable: true,
  };
}

const CORNER_RADIUS = declareLength('cornerRadius', 'Corner radius', 'content', 0, 100);

const TEXT_PROPS: readonly PropertyDeclaration[] = [
  { type: 'text', key: 'text', label: 'Text', section: 'content', defaultValue: '' },
  { type: 'text', key: 'font', label: 'Font', section: 'content', defaultValue: DEFAULT_FONT_ID, picker: 'font' },
  declareBoundedNumber('weight', 'Weight', 'content', 400, { min: 100, max: 900, step: 100 }),
  { ...declareLength('size', 'Size', 'content', 16, 160), range: { min: 6, max: 160, step: 1 }, bounds: [0, 1000] },
  { ...declareWidth(0), zeroLabel: 'Auto' },
  declareEnum<TextProps['alignment']>('alignment', 'Alignment', 'style', 'left', {
    left: 'Left',
    center: 'Centre',
    right: 'Right',
  }),
  {
    ...declareBoundedNumber('maxLines', 'Maximum lines', 'style', 0, { min: 0, max: 10, step: 1 }),
    bounds: [0, 1000],
    zeroLabel: 'No limit',
  },
  declareEnum<TextProps['overflow']>('overflow', 'When too long', 'style', 'ellipsis', {
    ellipsis: 'Cut off',
    shrink: 'Shrink',
  }),
  {
    ...declareBoundedNumber('letterSpacing', 'Letter spacing', 'style', 0, { min: -5, max: 20, step: 0.1 }),
    bounds: [-100, 100],
    unit: 'dp',
  },
  {
    ...declareBoundedNumber('lineHeight', 'Line height', 'style', 1.2, { min: 0.7, max: 2.5, step: 0.05 }),
    bounds: [0.1, 10],
  },
  declareEnum<TextProps['textCase']>('textCase', 'Capitals', 'style', 'none', {
    none: 'As typed',
    upper: 'UPPER',
    lower: 'lower',
    title: 'Title',
  }),
];

const SHAPE_PROPS: readonly PropertyDeclaration[] = [
  declareEnum<ShapeProps['type']>('type', 'Shape', 'content', 'rectangle', {
    rectangle: 'Rectangle',
    ellipse: 'Ellipse',
    arc: 'Arc',
    triangle: 'Triangle',
    line: 'Line',
  }),
  declareWidth(80),
  { ...declareHeight(80), appliesTo: isShapeOfType('rectangle', 'ellipse', 'arc', 'triangle') },
  { ...CORNER_RADIUS, appliesTo: isShapeOfType('rectangle') },
  declareLength('strokeWidth', 'Stroke width', 'content', 0, 40),
  {
    type: 'color',
    key: 'strokeColor',
    label: 'Stroke colour',
    section: 'content',
    defaultValue: '#FFFFFFFF',
    appliesTo: isShapeOfType('rectangle', 'ellipse', 'triangle'),
  },
  ...declareArcAngles(0, isShapeOfType('arc')),
];

const BITMAP_PROPS: readonly PropertyDeclaration[] = [
  { type: 'text', key: 'file', label: 'Picture', section: 'content', defaultValue: '', picker: 'bitmap' },
  declareWidth(100),
  declareHeight(100),
  declareEnum<BitmapProps['fit']>('fit', 'Fit', 'content', 'cover', { cover: 'Fill', contain: 'Fit inside' }),
  CORNER_RADIUS,
];

const ICON_PROPS: readonly PropertyDeclaration[] = [
  declareEnum<IconMode>('mode', 'Shows', 'content', 'static', {
    static: 'Symbol',
    weather: 'Weather',
    battery: 'Battery',
    moon: 'Moon',
  }),
  {
    type: 'text',
    key: 'set',
    label: 'Icon set',
    section: 'content',
    defaultValue: DEFAULT_ICON_SET_IDS.static,
    picker: 'iconSet',
  },
  { type: 'text', key: 'binding', label: 'Icon', section: 'content', defaultValue: 'star', picker: 'iconBinding' },
  { ...declareLength('size', 'Size', 'content', 32, 200), range: { min: 8, max: 200, step: 1 }, bounds: [0, 1000] },
  {
    type: 'boolean',
    key: 'isNight',
    label: 'Night',
    section: 'content',
    defaultValue: false,
    appliesTo: layer => layer.kind === 'icon' && layer.props.mode === 'weather',
  },
];

const PROGRESS_PROPS: readonly PropertyDeclaration[] = [
  declareEnum<ProgressProps['style']>('style', 'Type', 'content', 'linear', {
    linear: 'Bar',
    arc: 'Ring',
    segments: 'Segments',
  }),
  declareProgressNumber('value', 'Value', 0),
  declareProgressNumber('min', 'Minimum', 0),
  declareProgressNumber('max', 'Maximum', 100),
  declareWidth(120),
  { ...declareHeight(8), appliesTo: isProgressOfStyle('linear', 'segments') },
  { ...declareLength('thickness', 'Thickness', 'content', 10, 60), appliesTo: isProgressOfStyle('arc') },
  ...declareArcAngles(-135, isProgressOfStyle('arc')),
  {
    ...declareBoundedNumber('segmentCount', 'Segments', 'content', 10, { min: 1, max: 60, step: 1 }),
    bounds: [1, 100],
    appliesTo: isProgressOfStyle('segments'),
  },
  { type: 'color', key: 'trackColor', label: 'Track colour', section: 'style', defaultValue: '#33FFFFFF' },
  { type: 'boolean', key: 'isRounded', label: 'Rounded ends', section: 'style', defaultValue: true },
];

function declareContainerProps(defaultLayout: GroupProps['layout']): PropertyDeclaration[] {
  return [
    declareEnum<GroupProps['layout']>('layout', 'Layout', 'content', defaultLayout, {
      overlay: 'Free',
      row: 'Row',
      column: 'Column',
    }),
    { ...declareLength('gap', 'Gap', 'content', 0, 60), bounds: [-1000, 1000], appliesTo: isRowOrColumn },
    {
      ...declareEnum<Alignment>('alignment', 'Alignment', 'content', 'center', {
        start: 'Start',
        center: 'Centre',
        end: 'End',
        baseline: 'Baseline',
      }),
      appliesTo: isRowOrColumn,
    },
    declareLength('padding', 'Padding', 'content', 0, 60),
    { ...declareWidth(0), zeroLabel: 'Auto' },
    { ...declareHeight(0), zeroLabel: 'Auto' },
    { type: 'boolean', key: 'isClipped', label: 'Crop to edges', section: 'style', defaultValue: false },
  ];
}

const SERIES_PROPS: readonly PropertyDeclaration[] = [
  {
    ...declareBoundedNumber('count', 'Repeats', 'content', 7, { min: 1, max: MAX_SERIES_COUNT, step: 1 }),
    bounds: [0, MAX_SERIES_COUNT],
  },
  ...declareContainerProps('row'),
  { type: 'identifier', key: 'indexName', label: 'Counter name', section: 'content', defaultValue: 'i' },
];

/** The members of `props`, except a container's `children`. */
export const PROPS_BY_KIND: Readonly<Record<LayerKind, readonly PropertyDeclaration[]>> = {
  text: TEXT_PROPS,
  shape: SHAPE_PROPS,
  bitmap: BITMAP_PROPS,
  icon: ICON_PROPS,
  progress: PROGRESS_PROPS,
  group: declareContainerProps('overlay'),
  series: SERIES_PROPS,
};
