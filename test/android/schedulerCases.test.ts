import { createRefreshPolicy, type SchedulerEvent } from '../../dev/fakes/refreshPolicy';
import type { RefreshEvent, RefreshPlan } from '../../src/types/refresh';
import { readText, SOURCE_SET_DIRECTORY } from './androidProject';

// RefreshPolicyCasesTest.kt runs the same cases against the Kotlin policy.
const CASES = readText(`${SOURCE_SET_DIRECTORY}/test/resources/scheduler-cases.txt`)
  .split('\n')
  .filter(line => line !== '' && !line.startsWith('#'))
  .map(line => line.split('|').map(column => column.trim()));

function splitWords(text: string): string[] {
  return text.split(' ').filter(word => word !== '');
}

function parsePlan(planText: string): RefreshPlan {
  const changeSeconds = /change=(\d+)/.exec(planText)?.[1];
  return {
    hasMinuteUpdates: planText.includes('minute'),
    nextChangeAtMs: changeSeconds === undefined ? null : Number(changeSeconds) * 1000,
    events: splitWords(planText.replace(/minute|change=\d+/g, '')) as RefreshEvent[],
    isServiceEnabled: true,
  };
}

test.each(CASES)('fake scheduler: %s', (_, planText, stepsText) => {
  const plan = parsePlan(planText);
  const policy = createRefreshPolicy();
  policy.recordEvent(plan, 'system');
  policy.takeReasons(plan, 0, true);
  let isScreenOn = true;

  for (const step of stepsText.split(';')) {
    const [[seconds, input], expectedReasons] = step.split('>').map(splitWords);
    if (input.startsWith('screen')) isScreenOn = input === 'screenOn';
    else if (input !== 'tick') policy.recordEvent(plan, input as SchedulerEvent);

    const reasons = policy.takeReasons(plan, Number(seconds) * 1000, isScreenOn);
    expect({ step, reasons: [...reasons].sort() }).toEqual({ step, reasons: expectedReasons });
  }
});
