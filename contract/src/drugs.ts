import { z } from 'zod'

export const DRUG_QUERY_LIMIT = 80

/** `POST /drugs/search`. A POST, so that what was typed stays out of URLs and logs. */
export const drugSearchRequest = z.object({ text: z.string().max(DRUG_QUERY_LIMIT) })

const drugName = z.object({
  name: z.string(),
  /** Null for some combinations, and for medicines that are not sold in the United States. */
  rxcui: z.string().nullable(),
  /** What a brand or a UK name stands for, or null when `name` is that already. */
  generic: z.string().nullable(),
})
export type DrugName = z.infer<typeof drugName>

export const drugSearchResponse = z.object({ drugs: z.array(drugName) })
