import { onlineManager } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '../api/apiError';
import type { Template, User } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { Account } from './account';
import { hasPremium } from './profile';
import { queryKeys } from './queryKeys';

async function downloadTemplate({ api, templates }: Account, id: string): Promise<Template> {
  try {
    const template = await api.getTemplate(id);
    templates.storeTemplate(template).catch(reportError);
    return template;
  } catch (error) {
    if (hasErrorCode(error, 'premium_required') || hasErrorCode(error, 'not_found')) {
      templates.removeTemplate(id).catch(reportError);
    }
    throw error;
  }
}

async function refreshTemplate(account: Account, cached: Template): Promise<void> {
  await account.templates.storeTemplate(cached);
  if (onlineManager.isOnline()) {
    // The stored template is open already, so a failed request changes nothing for the user.
    await Promise.allSettled([downloadTemplate(account, cached.id)]);
  }
}

/**
 * Resolves with the stored template without waiting for the network, and refreshes it for the next
 * time. A stored premium template opens only while the subscription lasts.
 */
export async function openTemplate(account: Account, id: string): Promise<Template> {
  const { templates, queryClient, initialUser } = account;
  const user = queryClient.getQueryData<User>(queryKeys.profile) ?? initialUser;
  const cached = await templates.readTemplate(id);
  if (cached && (cached.tier === 'free' || hasPremium(user))) {
    refreshTemplate(account, cached).catch(reportError);
    return cached;
  }
  if (!onlineManager.isOnline()) {
    throw cached ? new ApiError('premium_required', 403) : new ApiError('unreachable', null);
  }
  return downloadTemplate(account, id);
}
