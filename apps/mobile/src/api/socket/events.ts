import { z } from 'zod';

const socketEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('connection.ready') }),
  z.object({ type: z.literal('subscription.ready'), postId: z.string() }),
  z.object({ type: z.literal('comment.created'), postId: z.string() }),
  z.object({
    type: z.literal('notification.created'),
    notificationType: z.string(),
    refId: z.string(),
  }),
]);

export type SocketEvent = z.infer<typeof socketEventSchema>;

/** Returns null for an unknown event, so that the server can add events without an app update. */
export function parseSocketEvent(data: unknown): SocketEvent | null {
  try {
    return socketEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}
