import { isStorableText } from '@pista-b/core/record-schemas';
import axios from 'axios';

import { unreachable } from '../api-error';
import { SECOND } from '../time';
import type { Prompt, TutorModel } from './gateways';

/** Leaves time to answer inside the 15 seconds that the app waits. */
const TIMEOUT_MS = 12 * SECOND;
const MAX_TOKENS = 400;
const MAX_REPLY_BYTES = 100_000;
const THINKING = /^[\s\S]*<\/think>|<think>[\s\S]*$/g;

interface ModelSettings {
  /** An OpenAI-compatible API, up to and including its "/v1". */
  baseUrl: string;
  model: string;
  apiKey?: string;
  reasoningEffort?: string;
  timeoutMs?: number;
}

interface Completion {
  choices?: { finish_reason?: string | null; message?: { content?: string | null } }[];
}

function finishedText({ choices }: Completion): string {
  const choice = choices?.[0];
  if (choice?.finish_reason === 'length') throw new Error('The text was cut short.');
  const text = choice?.message?.content?.replace(THINKING, '').trim();
  if (!text || !isStorableText(text)) throw new Error('The reply holds no usable text.');
  return text;
}

export class ModelGateway implements TutorModel {
  constructor(private readonly settings: ModelSettings) {}

  async complete({ instructions, material }: Prompt): Promise<string> {
    const { baseUrl, model, apiKey, reasoningEffort, timeoutMs = TIMEOUT_MS } = this.settings;
    const chat = {
      model,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: material },
      ],
      max_tokens: MAX_TOKENS,
      reasoning_effort: reasoningEffort,
      stream: false,
    };
    try {
      const reply = await axios.post<Completion>('/chat/completions', chat, {
        baseURL: baseUrl,
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        maxContentLength: MAX_REPLY_BYTES,
        signal: AbortSignal.timeout(timeoutMs),
      });
      return finishedText(reply.data);
    } catch (error) {
      throw unreachable("The tutor's model", error);
    }
  }
}
