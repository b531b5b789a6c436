import fc from 'fast-check';
import {
  createGroup,
  createRectangle,
  createSceneBuilder,
  createTemplateWith,
  getLayerBox,
  getRoundedBounds,
} from '../../../../test/support/editingFixtures';
import type { Anchor } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { ANCHOR_FRACTIONS } from '../../layout/anchors';
import { findLayer } from '../../template/layerTree';
import { getBoxPoint, getDistance } from '../canvas/boxGeometry';
import {
  duplicateLayer,
  groupLayer,
  listDestinations,
  moveLayer,
  moveOutOfParent,
  ungroupLayer,
} from './layerOperations';
import { changeAnchor, type BuildScene } from './layerPlacement';
import { findParent } from './layerStructure';

let buildScene: BuildScene;
beforeAll(async () => {
  buildScene = await createSceneBuilder();
});

const getBounds = (template: Template, layerId: string) => getRoundedBounds(buildScene(template), layerId);

test('a duplicate lies just in front of its original, offset from it', () => {
  const { template } = duplicateLayer(createTemplateWith([createRectangle('a'), createRectangle('b')]), 'a');
  expect(template.layers).toMatchObject([{ id: 'a' }, { name: 'a copy', x: 10, y: 10 }, { id: 'b' }]);
});

test('a duplicate in a row takes the next slot', () => {
  const edit = duplicateLayer(
    createTemplateWith([createGroup('row', [createRectangle('a')], { props: { layout: 'row' } })]),
    'a',
  );
  expect(getBounds(edit.template, edit.selectedLayerId!)).toEqual([40, 0, 40, 20]);
});

test('a layer in a row is reset to its slot when it moves in', () => {
  const template = createTemplateWith([
    createGroup('row', [createRectangle('a')], { props: { layout: 'row' } }),
    createRectangle('b', { x: 90, y: 70 }),
  ]);
  expect(getBounds(moveLayer(template, 'b', { parentId: 'row', index: 1 }, buildScene), 'b')).toEqual([40, 0, 40, 20]);
});

test('a hidden layer keeps its position when it changes anchor', () => {
  const template = createTemplateWith([createRectangle('a', { x: 10, y: 10, isHidden: true })]);
  expect(changeAnchor(template, 'a', 'bottomRight', buildScene).layers[0]).toMatchObject({
    x: -150,
    y: -70,
    isHidden: true,
  });
});

test('changing the anchor keeps a position formula', () => {
  const template = createTemplateWith([createRectangle('a', { x: '{widget.width} / 4' })]);
  expect(changeAnchor(template, 'a', 'top', buildScene).layers[0]?.x).toBe('{widget.width} / 4 - 80');
});

test('a group keeps its automatic size if no layer would shift', () => {
  const template = createTemplateWith([createGroup('group', [createRectangle('a')]), createRectangle('b', { x: 90 })]);
  expect(moveLayer(template, 'b', { parentId: 'group', index: 1 }, buildScene).layers[0]?.props).toMatchObject({
    width: 0,
    height: 0,
  });
});

test('a group cannot move into its own descendant', () => {
  const template = createTemplateWith([createGroup('outer', [createGroup('inner', [])])]);
  expect(listDestinations(template, 'outer')).toEqual([]);
  expect(moveLayer(template, 'outer', { parentId: 'inner', index: 0 }, buildScene)).toBe(template);
});

describe('a layer that leaves a group', () => {
  const variables = [{ name: 'side', label: 'Side', type: 'formula', value: '$10 * 3$' } as const];
  const child = createRectangle('a', { opacity: 0.5, visibleExpr: '{time.hour} > 1', props: { width: '{var.side}' } });
  const template = createTemplateWith([
    createGroup('group', [child], { variables, opacity: 0.5, visibleExpr: '$true$' }),
  ]);

  test('can still read the group’s variables after moving out', () => {
    expect(getBounds(moveOutOfParent(template, 'a', buildScene), 'a')).toEqual([0, 0, 30, 20]);
  });

  test('can still read the group’s variables after ungrouping', () => {
    expect(getBounds(ungroupLayer(template, 'group', buildScene).template, 'a')).toEqual([0, 0, 30, 20]);
  });

  test('inherits the group’s opacity and condition after ungrouping', () => {
    expect(ungroupLayer(template, 'group', buildScene).template.layers).toMatchObject([
      { id: 'a', opacity: 0.25, visibleExpr: '(true) && ({time.hour} > 1)' },
    ]);
  });
});

describe('every layer stays where it is on the canvas', () => {
  const anchors = fc.constantFrom(...(Object.keys(ANCHOR_FRACTIONS) as Anchor[]));
  const placements = fc.record({
    anchor: anchors,
    x: fc.integer({ min: -60, max: 60 }),
    y: fc.integer({ min: -60, max: 60 }),
    rotation: fc.constantFrom(0, 30, -90),
  });
  const templates = fc
    .tuple(placements, placements, placements, placements)
    .map(([group, a, b, c]) =>
      createTemplateWith([
        createGroup('group', [createRectangle('a', a), createRectangle('b', b)], group),
        createRectangle('c', c),
      ]),
    );

  function getLargestShift(before: Template, after: Template) {
    const getCorner = (template: Template, layerId: string) =>
      getBoxPoint(getLayerBox(buildScene(template), layerId), { x: 0, y: 0 });
    return Math.max(
      ...['a', 'b', 'c'].map(layerId => getDistance(getCorner(before, layerId), getCorner(after, layerId))),
    );
  }

  test.each<[string, (template: Template) => Template, (template: Template) => boolean]>([
    ['grouping', template => groupLayer(template, 'c').template, template => findParent(template, 'c') !== null],
    [
      'ungrouping',
      template => ungroupLayer(template, 'group', buildScene).template,
      template => template.layers.length === 3,
    ],
    [
      'moving in',
      template => moveLayer(template, 'c', { parentId: 'group', index: 0 }, buildScene),
      template => template.layers.length === 1,
    ],
    [
      'moving out',
      template => moveOutOfParent(template, 'a', buildScene),
      template => findParent(template, 'a') === null,
    ],
    [
      'changing an anchor',
      template => changeAnchor(template, 'a', 'right', buildScene),
      template => findLayer(template.layers, 'a')?.anchor === 'right',
    ],
  ])('when %s', (_, editTemplate, isApplied) => {
    const property = fc.property(templates, template => {
      const edited = editTemplate(template);
      expect(isApplied(edited)).toBe(true);
      expect(getLargestShift(template, edited)).toBeLessThan(0.5);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
