import type { ChatMessage } from '@grief/shared/contract/chat';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns';

export interface ChatTables {
  aiUsage: { userId: string; used: number; dayEndsAt: Timestamp };
  aiCharges: {
    userId: string;
    id: string;
    /** Which try holds the charge. A resend takes it over, and the earlier try can then store nothing. */
    attempt: string;
    dayEndsAt: Timestamp;
    beganAt: Timestamp;
  };
  chatThreads: {
    id: string;
    userId: string;
    title: string;
    sessionTemplateId: string | null;
    stepIndex: Generated<number>;
    summary: string | null;
    /** One of its replies has been counted against the quota, which is what makes a session "in progress". */
    charged: Generated<boolean>;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  chatMessages: Omit<ChatMessage, 'createdAt'> & { threadId: string; createdAt: Timestamp };
}
