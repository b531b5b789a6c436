import { createVariableFactory, type VariableDefinition } from '../variableDefinition';

const MAIL_ID_RANGE = { min: 1, max: 9999 };

/** Returns null if no count is readable. */
function sumUnreadCounts(counts: readonly (number | null)[]): number | null {
  return counts.reduce((sum, count) => (count === null ? sum : (sum ?? 0) + count), null);
}

// A count can also change without a notification, as when a message is read on another device.
const SHARED = { group: 'Notifications', triggers: ['notifications', 'interval'] } as const;
const MAIL = { ...SHARED, source: 'mail', permissions: ['mail'] } as const;

const defineCallsVariable = createVariableFactory(
  { ...SHARED, source: 'calls', permissions: ['missedCalls'] },
  snapshot => snapshot.calls,
);
const defineMessagesVariable = createVariableFactory(
  { ...SHARED, source: 'messages', permissions: ['messages'] },
  snapshot => snapshot.messages,
);
const defineMailVariable = createVariableFactory(MAIL, snapshot => snapshot.mail);
const defineAccountVariable = createVariableFactory(
  { ...MAIL, indexRanges: [MAIL_ID_RANGE] },
  ({ mail }, { indices }) => mail?.[`account${indices[0]}`],
);
const defineLabelVariable = createVariableFactory(
  { ...MAIL, indexRanges: [MAIL_ID_RANGE, MAIL_ID_RANGE] },
  ({ mail }, { indices }) => mail?.[`account${indices[0]}`]?.[`label${indices[1]}`],
);

export const NOTIFICATION_VARIABLES: readonly VariableDefinition[] = [
  defineCallsVariable('notif.missedCalls', 'number', 'Missed calls', calls => calls.missedCount),
  defineCallsVariable('notif.lastCaller', 'text', 'Last missed caller', calls => calls.lastCaller, {
    permissions: ['missedCalls', 'callerName'],
  }),
  defineMessagesVariable('notif.unreadSms', 'number', 'Unread messages', messages => messages.unreadCount),
  defineMailVariable('notif.unreadMail', 'number', 'Unread mail', mail =>
    sumUnreadCounts(Object.values(mail).flatMap(account => Object.values(account))),
  ),
  defineAccountVariable('notif.mail.account#', 'number', 'Unread in account #', account =>
    sumUnreadCounts(Object.values(account)),
  ),
  defineLabelVariable('notif.mail.account#.label#', 'number', 'Unread in account #, label #', count => count),
];
