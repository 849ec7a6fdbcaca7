import { z } from 'zod';
import { cursorSchema } from '../../db/pagination.js';
import { expenseCategoryEnum, expenseStatusEnum } from '../../db/schema/expenses.js';
import {
  createTypedNumberSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from '../../lib/schemas.js';
import { fileSchema } from '../files/fileSchemas.js';

const categorySchema = z.enum(expenseCategoryEnum.enumValues, 'Choose a category.');
const statusSchema = z.enum(expenseStatusEnum.enumValues);

export const expenseScopeQuerySchema = z.object({
  scope: z
    .enum(['own', 'team'])
    .default('own')
    .meta({ description: "`team` is the members of the caller's branches, and needs `expense.approve`." }),
});

export const expenseListQuerySchema = expenseScopeQuerySchema.extend({
  status: statusSchema.optional(),
  cursor: cursorSchema,
});

export const expenseBodySchema = z
  .object({
    date: dateSchema,
    amount: createTypedNumberSchema({ min: 0.01, max: 100_000 }),
    category: categorySchema,
    note: noteSchema.default(''),
    receiptFileId: idSchema,
  })
  .meta({ id: 'ExpenseBody' });

export const rejectExpenseBodySchema = z
  .object({ reason: noteSchema.min(1, 'Give a reason.') })
  .meta({ id: 'RejectExpenseBody' });

export const expenseSchema = z
  .object({
    id: idSchema,
    membershipId: idSchema,
    memberName: z.string(),
    date: dateSchema,
    amount: z.number(),
    currency: z.string(),
    category: categorySchema,
    note: z.string(),
    receipt: fileSchema,
    status: statusSchema,
    reason: z.string().nullable(),
    payDate: dateSchema.nullable().meta({ description: 'A date in the pay period that repays it.' }),
    deciderName: z.string().nullable(),
    createdAt: instantSchema,
    createdDate: dateSchema,
    canApprove: z.boolean().meta({ description: 'Applies to rejection too.' }),
    canWithdraw: z.boolean(),
  })
  .meta({ id: 'Expense' });

export const expenseTotalsSchema = z
  .object({
    pendingCount: z.int(),
    pendingAmounts: z.array(z.object({ currency: z.string(), amount: z.number() })),
  })
  .meta({ id: 'ExpenseTotals' });
