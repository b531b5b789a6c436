import { createScope } from '../../../test/support/expressions';
import { compileField } from './compileField';
import { declareIndex } from './scope';

const scope = declareIndex(
  createScope({
    place: ['location', 'loc4'],
    trip: ['date', '2027-08-01'],
    departure: ['date', '2027-08-01T09:00'],
    level: ['formula', '{batt.pct}'],
    warmth: ['formula', '${wx.loc2.temp} > 20$'],
    tomorrow: ['formula', '$addTime({time.now}, 1, "day")$'],
    gridStart: ['formula', '$getPeriodStart(getPeriodStart({time.today}, "month"), "week")$'],
  }),
  'i',
);

function getDependencies(source: string) {
  const { dependencies, error } = compileField(source, 'text', scope);
  expect(error).toBeNull();
  return Object.fromEntries(Object.entries(dependencies).map(([key, set]) => [key, [...set].sort()]));
}

test.each([
  '{time.day}',
  '{time.now:dddd D MMMM [at home] w}',
  '{time.now:LL}',
  '{clock.loc1.now:ddd}',
  '{sun.rise}',
  '{until:2027-08-01}',
  '{since:12-24:words}',
  '{until:2027-08-01T09:00:days}',
  '{until:var.trip}',
  '{var.tomorrow:ddd}',
  '$formatDate(addTime({time.now}, {i}, "days"), "D")$',
  '$formatDate(addTime({var.gridStart}, {i} - 1, "days"), "D")$',
  '$getPeriodStart({time.now}, "week")$',
  '$getTimeDifference({time.now}, {var.tomorrow}, "days")$',
  '$formatDate("12-24", "YYYY")$',
])('%s changes only at midnight', source => {
  expect(getDependencies(source).triggers).toEqual(['day']);
});

test.each([
  '{time.now}',
  '{time.minute}',
  '{time.now:D MMM HH}',
  '{time.now:LLL}',
  '{time.now:D} {time.now}',
  '{var.tomorrow}',
  '{until:2027-08-01:hours}',
  '{until:2027-08-01:full}',
  '{until:var.departure}',
  '{sun.isAboveHorizon}',
  '{sys.uptime}',
  '{cal.next.title}',
  '$formatDate({time.now}, {auto.pattern})$',
  '$formatDate(addTime({time.now}, 6, "hours"), "D")$',
  '$formatDate(addTime({time.now}, {time.hour}, "days"), "D")$',
  '$formatDate(convertTimeZone({time.now}, "Asia/Tokyo"), "D")$',
  '$getTimeDifference({time.now}, "2030-01-01T12:00", "weeks")$',
])('%s can change each minute', source => {
  expect(getDependencies(source).triggers).toContain('minute');
});

test('variables that a field does not read add nothing', () => {
  expect(Object.values(getDependencies('{i} {widget.width}')).flat()).toEqual([]);
});

test('dependencies pass through a variable', () => {
  expect(getDependencies('{var.level}')).toMatchObject({ sources: ['battery'], triggers: ['battery'] });
});

test('both branches of a conditional count', () => {
  expect(getDependencies('$true ? {net.ssid} : {cal.next.title}$')).toMatchObject({
    sources: ['calendar', 'network'],
    permissions: ['calendar', 'wifiName'],
  });
});

test('a forecast follows the interval and the day', () => {
  expect(getDependencies('{wx.max.d{i}}').triggers).toEqual(['day', 'interval']);
});

test('only a location whose weather is read needs a forecast', () => {
  expect(getDependencies('{wx.{var.place}.max.d{i}} {wx.temp} {sun.loc9.rise} {clock.loc5.name}')).toMatchObject({
    locationReferences: ['', 'loc4', 'loc5', 'loc9'],
    weatherLocationReferences: ['', 'loc4'],
  });
});

test.each(['{wx.loc5.name}', '{wx.loc5.date.d1}'])('%s ages with the forecast of its location', source => {
  expect(getDependencies(source).weatherLocationReferences).toEqual(['loc5']);
});

test('the current location needs the location permission', () => {
  expect(getDependencies('{wx.current.temp}').permissions).toEqual(['location']);
});

test.each([
  ['{var.warmth}', true],
  ['{wx.tempUnit}', false],
])('whether %s depends on a forecast is %s', (source, expected) => {
  expect(compileField(source, 'text', scope).dependencies.weatherLocationReferences.size > 0).toBe(expected);
});

test('a field with an error has no dependencies', () => {
  expect(compileField('{wx.temp} $5/$', 'text', scope).dependencies.sources.size).toBe(0);
});
