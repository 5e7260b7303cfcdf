import { z } from 'zod';
import { chatMessageSchema } from '../entities/chatMessage';
import { defineCall } from './call';

export const MAX_QUESTION_LENGTH = 300;
export const MAX_PREVIOUS_QUESTIONS = 10;

const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

export const chat = defineCall({
  name: 'chat',
  access: 'pro',
  input: z.object({
    /** Becomes the id of the user's message, so that a retry adds no duplicate. */
    id: z.uuid(),
    question: questionSchema,
    /** Oldest first. A follow-up such as "¿y en octubre?" is resolved against them. */
    previousQuestions: z.array(questionSchema).max(MAX_PREVIOUS_QUESTIONS),
  }),
  /** The saved question and its answer. */
  output: z.object({ messages: z.array(chatMessageSchema) }),
});

/** Open to every member, so that a user whose Pro plan has ended can still delete the thread. */
export const clearChat = defineCall({
  name: 'clearChat',
  access: 'member',
  input: z.object({}),
  output: z.object({}),
});
