import type { Layer, SeriesLayer } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { mapFieldSources } from '../../template/fieldSources';
import { findLayerPath, flattenLayers } from '../../template/layerTree';
import { updateLayer } from '../layers/layerStructure';
import { getIdentifierError } from '../variables/variableNames';
import { getSiteFieldType, hasReference, listEnclosingContainers, replaceReferences } from './fieldReferences';

function declaresIndex(layer: Layer, name: string): boolean {
  return layer.kind === 'series' && layer.props.indexName.toLowerCase() === name.toLowerCase();
}

/** Returns the reason, in the user's words, why the index of `series` cannot be renamed to `name`; otherwise null. */
export function getIndexNameError(template: Template, series: SeriesLayer, name: string): string | null {
  const relatives = [
    ...findLayerPath(template.layers, series.id).slice(0, -1),
    ...flattenLayers(series.props.children),
  ];
  const isTaken = !declaresIndex(series, name) && relatives.some(layer => declaresIndex(layer, name));
  return isTaken ? `A series inside or around this one already counts with ${name}.` : getIdentifierError(name);
}

/** Renames the index of `series` and rewrites every reference to it. */
export function renameIndex(template: Template, series: SeriesLayer, newName: string): Template {
  const { indexName } = series.props;
  if (newName === indexName) return template;

  const rewrittenTemplate = mapFieldSources(template, (source, site) => {
    const fieldType = getSiteFieldType(site);
    if (!hasReference(source, fieldType, indexName)) return source;
    const declaringSeries = listEnclosingContainers(template, site).find(layer => declaresIndex(layer, indexName));
    return declaringSeries?.id === series.id ? replaceReferences(source, fieldType, indexName, newName) : source;
  });
  return updateLayer(rewrittenTemplate, series.id, layer =>
    layer.kind === 'series' ? { ...layer, props: { ...layer.props, indexName: newName } } : layer,
  );
}
