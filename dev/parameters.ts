import { z } from 'zod';
import { SCENARIO_NAMES } from './scenarios';

export const CLOUD_STATES = ['available', 'signed-out', 'slow', 'failing'] as const;

const parametersSchema = z.object({
  now: z.iso.datetime({ local: true }).optional(),
  scenario: z.enum(SCENARIO_NAMES).optional(),
  phone: z.literal('new').optional(),
  cloud: z.enum([...CLOUD_STATES, 'android']).default('available'),
  export: z.literal('failing').optional(),
  database: z.enum(['unreadable', 'newer', 'read-only']).optional(),
  region: z.enum(['GB', 'US', 'DE', 'JP']).default('GB'),
});

export type PreviewParameters = z.infer<typeof parametersSchema>;

// These change stored state, so they are removed from the URL and a reload keeps the data.
const ONE_TIME_PARAMETERS = ['now', 'scenario', 'phone'];

export function consumeParameters(): PreviewParameters {
  const url = new URL(location.href);
  const result = parametersSchema.safeParse(Object.fromEntries(url.searchParams));
  if (!result.success) throw new Error(`Invalid URL parameter. ${z.prettifyError(result.error)}`);

  ONE_TIME_PARAMETERS.forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return result.data;
}

export function reloadWithParameter(name: keyof PreviewParameters, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  location.assign(url);
}
