import * as z from 'zod/mini';

const noticeText = z.string().check(z.trim(), z.minLength(1), z.maxLength(300));

export const serviceNoticeSchema = z.object({
  id: z.string().check(z.minLength(1), z.maxLength(64)),
  text: z.object({ en: noticeText, te: z.optional(noticeText), ur: z.optional(noticeText) }),
});

export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('serviceNotice'), notice: serviceNoticeSchema }),
  z.object({ type: z.literal('refreshData') }),
]);

export type ServiceNotice = z.infer<typeof serviceNoticeSchema>;
