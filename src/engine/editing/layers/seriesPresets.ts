import { DEFAULT_ICON_SET_IDS } from '../../../constants/defaultAssets';
import type { WidgetSize } from '../../../types/geometry';
import type { ContainerLayer, Layer } from '../../../types/layer';
import type { TemplateVariable } from '../../../types/templateVariable';
import { createLayer, type LayerOverrides } from '../../template/createLayer';
import { setChildren } from './layerStructure';
import { NEW_LAYER_ACCENT_COLOR } from './newLayers';

const PRIMARY_COLOR = '#FFFFFFFF';
const SECONDARY_COLOR = '#B3FFFFFF';
const ON_ACCENT_COLOR = '#FF000000';
/** The part of the widget that a preset covers, which leaves a margin. */
const COVERED_FRACTION = 0.88;

function declareFormula(name: string, label: string, formula: string): TemplateVariable {
  return { name, label, type: 'formula', value: `$${formula}$` };
}

function createText(name: string, text: string, size: number, color = PRIMARY_COLOR): Layer {
  return createLayer('text', '', { name, color, props: { text, size: Math.round(size), weight: 500 } });
}

function createGroup(name: string, props: LayerOverrides<'group'>['props'], children: Layer[]): ContainerLayer {
  return setChildren(createLayer('group', '', { name, props }), children);
}

function createSeries(overrides: LayerOverrides<'series'>, child: Layer): ContainerLayer {
  return setChildren(createLayer('series', '', overrides), [child]);
}

function getCellLength(totalLength: number, cellCount: number): number {
  return Math.max(1, Math.floor((totalLength * COVERED_FRACTION) / cellCount));
}

/** The layers of a cell whose text has a disc behind it while `{var.isCurrent}` holds. */
function createHighlightedText(name: string, text: string, diameter: number): Layer[] {
  return [
    createLayer('shape', '', {
      name: 'Highlight',
      color: NEW_LAYER_ACCENT_COLOR,
      visibleExpr: '{var.isCurrent}',
      props: { type: 'ellipse', width: diameter, height: diameter },
    }),
    createText(name, text, diameter * 0.52, `\${var.isCurrent} ? "${ON_ACCENT_COLOR}" : "${PRIMARY_COLOR}"$`),
  ];
}

function declareDay(dateFormula: string): TemplateVariable[] {
  return [
    declareFormula('date', 'Date', dateFormula),
    declareFormula('isCurrent', 'Is today', 'getTimeDifference({time.today}, {var.date}, "day") == 0'),
  ];
}

function createWeekSeries({ widthDp, heightDp }: WidgetSize): Layer {
  const width = getCellLength(widthDp, 7);
  const diameter = Math.round(Math.min(width * 0.84, heightDp * 0.45));
  return createSeries(
    {
      name: 'Week',
      variables: declareDay('addTime(getPeriodStart({time.today}, "week"), {i} - 1, "day")'),
      props: { count: 7 },
    },
    createGroup('Day', { layout: 'column', width, gap: Math.round(diameter * 0.15) }, [
      createText('Weekday', '{var.date:dd}', diameter * 0.38, SECONDARY_COLOR),
      createGroup(
        'Date',
        { width: diameter, height: diameter },
        createHighlightedText('Number', '{var.date:D}', diameter),
      ),
    ]),
  );
}

function createMonthSeries({ widthDp }: WidgetSize): Layer {
  const side = getCellLength(widthDp, 12);
  return createSeries(
    {
      name: 'Months',
      variables: [
        declareFormula('date', 'First day', 'addTime(getPeriodStart({time.today}, "year"), {i} - 1, "month")'),
        declareFormula('isCurrent', 'Is this month', '{i} == {time.month}'),
      ],
      props: { count: 12 },
    },
    createGroup(
      'Month',
      { width: side, height: side },
      createHighlightedText('Initial', '$toUpperCase(sliceText({var.date:MMMM}, 1, 1))$', side),
    ),
  );
}

function createForecastSeries({ widthDp, heightDp }: WidgetSize): Layer {
  const width = getCellLength(widthDp, 5);
  const iconSize = Math.round(Math.min(width * 0.45, heightDp * 0.3));
  return createSeries(
    {
      name: 'Forecast',
      variables: [{ name: 'forecastPlace', label: 'Place', type: 'location', value: '' }],
      props: { count: 5 },
    },
    createGroup('Day', { layout: 'column', width, gap: Math.round(iconSize * 0.15) }, [
      createText('Weekday', '{wx.{var.forecastPlace}.date.d{i}:ddd}', iconSize * 0.42, SECONDARY_COLOR),
      createLayer('icon', '', {
        name: 'Condition',
        props: {
          mode: 'weather',
          set: DEFAULT_ICON_SET_IDS.weather,
          binding: '{wx.{var.forecastPlace}.code.d{i}}',
          size: iconSize,
        },
      }),
      createText('High', '{wx.{var.forecastPlace}.max.d{i}:0}°', iconSize * 0.52),
    ]),
  );
}

function createMonthGridSeries({ widthDp, heightDp }: WidgetSize): Layer {
  const width = getCellLength(widthDp, 7);
  const height = getCellLength(heightDp, 7);
  const firstDate = 'getPeriodStart(getPeriodStart({time.today}, "month"), "week")';
  const day = createGroup(
    'Day',
    { width, height },
    createHighlightedText('Number', '{var.date:D}', Math.min(width, height)),
  );
  const weekdays = createSeries(
    { name: 'Weekdays', props: { count: 7 } },
    createGroup('Weekday', { width, height }, [
      createText(
        'Name',
        '$formatDate(addTime(getPeriodStart({time.today}, "week"), {i} - 1, "day"), "dd")$',
        Math.min(width, height) * 0.48,
        SECONDARY_COLOR,
      ),
    ]),
  );
  const weeks = createSeries(
    { name: 'Weeks', props: { count: 6, layout: 'column', indexName: 'row' } },
    createSeries(
      {
        name: 'Week',
        variables: declareDay(`addTime(${firstDate}, ({row} - 1) * 7 + {i} - 1, "day")`),
        props: { count: 7 },
      },
      { ...day, opacity: '{var.date:M} == {time.month} ? 1 : 0.5' },
    ),
  );
  return createGroup('Month grid', { layout: 'column' }, [weekdays, weeks]);
}

function createPlainSeries({ widthDp, heightDp }: WidgetSize): Layer {
  const side = Math.min(getCellLength(widthDp, 7), getCellLength(heightDp, 2));
  return createSeries(
    { props: { count: 5 } },
    createGroup('Item', { width: side, height: side }, [createText('Number', '{i}', side * 0.5)]),
  );
}

const SERIES_FACTORIES = {
  week: createWeekSeries,
  months: createMonthSeries,
  forecast: createForecastSeries,
  monthGrid: createMonthGridSeries,
  plain: createPlainSeries,
};

export type SeriesPreset = keyof typeof SERIES_FACTORIES;

/** Returns ordinary layers, built around a series, that fit within `size`. `insertLayer` assigns their ids. */
export function createSeriesLayer(preset: SeriesPreset, size: WidgetSize): Layer {
  return SERIES_FACTORIES[preset](size);
}
