import { z } from 'zod';
import type { MailAccountList } from '../../types/mail';
import type { DocumentDefinition } from '../repository';

const labelSchema = z.object({ id: z.string(), key: z.string(), name: z.string(), isSelected: z.boolean() });

const accountSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('gmail'), id: z.string(), address: z.string(), labels: z.array(labelSchema) }),
  z.object({ type: z.literal('app'), id: z.string(), packageName: z.string(), name: z.string() }),
]);

export const MAIL_ACCOUNTS_DOCUMENT: DocumentDefinition<MailAccountList> = {
  path: 'mail-accounts.json',
  schema: z.object({ accounts: z.array(accountSchema), nextAccountNumber: z.int().positive() }),
  defaultValue: { accounts: [], nextAccountNumber: 1 },
};
