import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { AiJob, AiJobPage, AiJobSummary } from '../api/types';
import type { Account } from '../state/account';
import { isJobRunning } from '../state/aiJobs';
import { applyBalance } from '../state/credits';
import { listPageItems } from '../state/paging';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

const POLLING_TIMEOUT_MS = 120_000;
const MIN_POLL_INTERVAL_MS = 250;
const MAX_POLL_INTERVAL_MS = 4000;
/** The poll interval as a share of the time waited so far. Most jobs take about a second. */
const POLL_BACKOFF_RATIO = 0.2;
const JOB_CACHE_TIME_MS = 600_000;

function getPollInterval(elapsedMs: number): number {
  // A query restarts its timer when the interval changes, so the interval grows in steps.
  const stepCount = Math.ceil((elapsedMs * POLL_BACKOFF_RATIO) / MIN_POLL_INTERVAL_MS);
  return Math.min(Math.max(stepCount, 1) * MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
}

async function fetchJobPage({ api, queryClient }: Account, cursor?: string): Promise<AiJobPage> {
  const page = await api.listAiJobs(cursor);
  const cached = queryClient.getQueryData<InfiniteData<AiJobPage>>(queryKeys.aiJobs);
  const runningIds = cached
    ? listPageItems(cached)
        .filter(isJobRunning)
        .map(({ id }) => id)
    : [];
  if (page.items.some(({ id, status }) => status === 'failed' && runningIds.includes(id))) {
    // The failure came with a refund.
    void queryClient.invalidateQueries({ queryKey: queryKeys.credits });
  }
  return page;
}

async function fetchJob({ api, queryClient }: Account, jobId: string): Promise<AiJob> {
  const job = await api.getAiJob(jobId);
  if (!isJobRunning(job)) {
    applyBalance(queryClient, job.balance);
    void queryClient.invalidateQueries({ queryKey: queryKeys.aiJobs });
  }
  return job;
}

/** Returns the jobs loaded so far, newest first, and reloads them while one is running. */
export function useAiJobs(): UseInfiniteQueryResult<AiJobSummary[]> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.aiJobs,
    queryFn: ({ pageParam }) => fetchJobPage(account, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPageItems,
    refetchInterval: ({ state: { data } }) =>
      data && listPageItems(data).some(isJobRunning) ? MAX_POLL_INTERVAL_MS : false,
  });
}

type PolledAiJob = {
  query: UseQueryResult<AiJob>;
  hasTimedOut: boolean;
  /** Polls the same job for another `POLLING_TIMEOUT_MS`. */
  resumePolling: () => void;
};

/** Polls the job until it has finished, or for at most `POLLING_TIMEOUT_MS`. */
export function usePolledAiJob(jobId: string): PolledAiJob {
  const account = useAccount();
  const [startedAt, setStartedAt] = useState<number | null>(Date.now);
  const query = useQuery({
    queryKey: queryKeys.aiJob(jobId),
    queryFn: () => fetchJob(account, jobId),
    refetchInterval: ({ state: { data } }) =>
      startedAt !== null && data && isJobRunning(data)
        ? getPollInterval(Date.now() - startedAt)
        : false,
    staleTime: ({ state: { data } }) => (data && !isJobRunning(data) ? Infinity : 0),
    gcTime: JOB_CACHE_TIME_MS,
    // Four documents are too large for the stored cache.
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (startedAt !== null) {
      const timer = setTimeout(() => setStartedAt(null), POLLING_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [startedAt]);

  function resumePolling(): void {
    setStartedAt(Date.now());
    void query.refetch();
  }

  return { query, hasTimedOut: startedAt === null, resumePolling };
}
