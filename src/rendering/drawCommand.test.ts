import { createTestRenderer } from '../../test/support/createTestRenderer';
import { decodePixels, findPixels, getPixel } from '../../test/support/pixels';
import { createSnapshot, createTemplate } from '../../test/support/templates';
import { BUNDLED_FONTS } from '../constants/bundledFonts';

const RED = '#FFFF0000';
const BLUE = '#FF0000FF';
const { renderer, fileStore } = createTestRenderer();

/** Draws one layer, centred in a 200 × 100 frame. */
async function drawLayer(layer: object, snapshot = createSnapshot()) {
  const template = createTemplate([{ id: 'layer', ...layer }]);
  return decodePixels(renderer.encodeScene(await renderer.loadScene(template, snapshot, template), 1));
}

describe('shapes', () => {
  test('a colour is read as #AARRGGBB', async () => {
    expect(getPixel(await drawLayer({ kind: 'shape', color: '#80FF0000' }), 100, 50)).toEqual([255, 0, 0, 128]);
  });

  test.each([
    ['rectangle', 6400],
    ['ellipse', Math.PI * 1600],
    ['triangle', 3200],
  ])('a %s covers its area', async (type, expectedArea) => {
    const { count } = findPixels(await drawLayer({ kind: 'shape', props: { type } }));
    expect(count / expectedArea).toBeCloseTo(1, 1);
  });

  test('a stroke stays inside the box', async () => {
    const pixels = await drawLayer({ kind: 'shape', color: '#00000000', props: { strokeWidth: 10 } });
    expect(findPixels(pixels)).toEqual({ count: 6400 - 3600, left: 60, top: 10, right: 140, bottom: 90 });
  });

  test("an arc sweeps clockwise from 12 o'clock", async () => {
    const pixels = await drawLayer({ kind: 'shape', props: { type: 'arc', sweepAngle: 90 } });
    expect(findPixels(pixels)).toMatchObject({ left: 99, top: 10, right: 140, bottom: 51 });
  });

  test('segments fill whole', async () => {
    const props = { style: 'segments', value: 54, segmentCount: 4, width: 172, height: 10, isRounded: false };
    expect(findPixels(await drawLayer({ kind: 'progress', props })).count).toBe(2 * 40 * 10);
  });
});

describe('effects', () => {
  const gradient = { startColor: RED, endColor: BLUE, angle: 90 };

  test.each([
    ['shape', { kind: 'shape' }],
    ['text', { kind: 'text', props: { text: 'HHH', size: 60, weight: 900 } }],
  ])('a gradient at 90° runs from left to right across a %s', async (_, layer) => {
    const pixels = await drawLayer({ ...layer, gradient });
    const redPart = findPixels(pixels, ([red, , , alpha]) => alpha === 255 && red > 170);
    const bluePart = findPixels(pixels, ([, , blue, alpha]) => alpha === 255 && blue > 170);
    expect([redPart.left < 70, redPart.right < 100, bluePart.left > 100, bluePart.right > 130]).not.toContain(false);
  });

  test('a shadow is drawn behind the layer at its offset', async () => {
    const pixels = await drawLayer({ kind: 'shape', shadow: { color: BLUE, blur: 0, x: 20, y: 0 } });
    expect(findPixels(pixels, ([red, , blue]) => blue === 255 && red === 0)).toMatchObject({ left: 140, right: 160 });
  });

  test('the track does not show through a translucent progress bar', async () => {
    const pixels = await drawLayer({
      kind: 'progress',
      color: RED,
      opacity: 0.5,
      props: { value: 100, trackColor: BLUE },
    });
    expect(getPixel(pixels, 100, 50).slice(0, 3)).toEqual([255, 0, 0]);
  });

  test('a clipped group crops its children', async () => {
    const props = { width: 20, height: 10, isClipped: true, children: [{ id: 'child', kind: 'shape' }] };
    expect(findPixels(await drawLayer({ kind: 'group', props })).count).toBe(200);
  });
});

describe('text', () => {
  const textFonts = BUNDLED_FONTS.filter(font => font.id !== 'pacifico');

  test.each(textFonts)('capitals in $name are centred in their box', async ({ id }) => {
    const { top, bottom } = findPixels(await drawLayer({ kind: 'text', props: { text: 'H', font: id, size: 40 } }));
    expect(Math.abs((top + bottom) / 2 - 50)).toBeLessThanOrEqual(1.5);
  });

  test('right-aligned text ends at the right edge of its box', async () => {
    const pixels = await drawLayer({ kind: 'text', props: { text: 'H', width: 100, alignment: 'right' } });
    expect(Math.abs(findPixels(pixels).right - 150)).toBeLessThanOrEqual(2);
  });

  test.each(['ellipsis', 'shrink'])('long text with overflow %s stays in its box', async overflow => {
    const props = { text: 'Wednesday, 30 September', width: 100, maxLines: 1, overflow };
    const { left, right, top, bottom } = findPixels(await drawLayer({ kind: 'text', props }));
    expect([left >= 50, right <= 150, right > 130, bottom - top < 20]).not.toContain(false);
  });

  test('a letter that the font lacks is drawn in the fallback font', async () => {
    const drawCyrillic = (font: string) => drawLayer({ kind: 'text', props: { text: 'Ж', font, size: 60 } });
    expect(findPixels(await drawCyrillic('outfit'))).toEqual(findPixels(await drawCyrillic('inter')));
  });
});

describe('images', () => {
  beforeAll(async () => {
    const template = createTemplate([{ id: 'fill', kind: 'shape', color: RED, props: { width: 200, height: 100 } }]);
    const png = renderer.encodeScene(await renderer.loadScene(template, createSnapshot(), template), 1);
    await fileStore.writeBytes('bitmaps/wide.png', Uint8Array.from(Buffer.from(png, 'base64')));
  });

  test.each([
    ['cover', 80 * 80],
    ['contain', 80 * 40],
  ])('fit %s draws a 2:1 bitmap on %i pixels of a square', async (fit, expectedCount) => {
    const pixels = await drawLayer({ kind: 'bitmap', props: { file: 'wide.png', width: 80, height: 80, fit } });
    expect(findPixels(pixels).count).toBe(expectedCount);
  });

  test('a missing bitmap draws a placeholder over its box', async () => {
    const pixels = await drawLayer({ kind: 'bitmap', props: { file: 'gone.png', width: 80, height: 80 } });
    expect(findPixels(pixels, ([, , , alpha]) => alpha > 0).count).toBe(6400);
  });

  test('a symbol is centred in its box', async () => {
    const { left, right, top, bottom } = findPixels(
      await drawLayer({ kind: 'icon', props: { binding: 'square', size: 48 } }),
    );
    expect([left + right, top + bottom]).toEqual([200, 100]);
  });

  test.each([
    ['right', 60],
    ['left', -34],
  ])('the first quarter moon is lit on the %s at latitude %i', async (expectedSide, lat) => {
    const locations = [{ id: 'loc1', name: 'Place', lat, lon: 0, tz: 'UTC', isCurrent: false }];
    const props = { set: 'moon-colour', mode: 'moon', binding: '0.25', size: 80 };
    const pixels = await drawLayer({ kind: 'icon', props }, createSnapshot({ locations }));
    expect(getPixel(pixels, 120, 45)[0] > getPixel(pixels, 80, 45)[0] ? 'right' : 'left').toBe(expectedSide);
  });
});
