import { FITTED_CAMERA, getViewport, MAX_ZOOM, moveCamera, toScreenPoint } from './viewport';

const AREA = { x: 10, y: 10, width: 400, height: 200 };
const SIZE = { widthDp: 200, heightDp: 100 };

test('a widget that fits is centred at its real size', () => {
  expect(getViewport(SIZE, AREA, FITTED_CAMERA)).toEqual({ scale: 1, origin: { x: 110, y: 60 } });
});

test('a larger widget is scaled down to fit', () => {
  expect(getViewport({ widthDp: 400, heightDp: 400 }, AREA, FITTED_CAMERA).scale).toBe(0.5);
});

test('zooming keeps the pinched point under the fingers', () => {
  const camera = moveCamera(SIZE, AREA, 2, { x: 50, y: 25 }, { x: 160, y: 85 });
  expect(toScreenPoint(getViewport(SIZE, AREA, camera), { x: 50, y: 25 })).toEqual({ x: 160, y: 85 });
});

test('zooming out fully centres the widget again', () => {
  expect(moveCamera(SIZE, AREA, 0.4, { x: 0, y: 0 }, { x: 300, y: 0 })).toEqual(FITTED_CAMERA);
});

test('the zoom has an upper limit', () => {
  expect(moveCamera(SIZE, AREA, 100, { x: 0, y: 0 }, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
});
