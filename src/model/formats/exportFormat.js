import { z } from 'zod';
import { defineFormat } from './storedFormat.js';

const details = z.object({
  title: z.string(),
  description: z.string(),
  visibility: z.enum(['public', 'private']),
});

export const exportFormat = defineFormat({
  version: 1,
  schema: z.object({
    id: z.string(),
    projectId: z.string(),
    kind: z.enum(['songBounce', 'patternBounce', 'liveRecording']),
    name: z.string(),
    fileUri: z.string(),
    // False from before the file is made until its header holds its length.
    isFinished: z.boolean(),
    durationSec: z.number().nonnegative(),
    sizeBytes: z.int().nonnegative(),
    createdAt: z.iso.datetime(),
    // What was last typed on the Publish screen, and what the platform last accepted.
    songDetails: details,
    publishedDetails: details.nullable(),
    publishState: z.enum(['none', 'uploading', 'published', 'failed']),
    remoteUrl: z.string().nullable(),
    errorMessage: z.string().nullable(),
  }),
});
