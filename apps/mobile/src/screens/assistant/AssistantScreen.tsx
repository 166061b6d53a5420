import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { ReportTarget } from '../../api/types';
import { ReportSheet } from '../../components/ai/ReportSheet';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { Screen } from '../../components/structure/Screen';
import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { useChatMessages, useSendChatMessage } from '../../hooks/useChat';
import { useFooterInset } from '../../hooks/useFooterInset';
import { useIsAiLocked } from '../../hooks/useIsAiLocked';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { AssistantHeader } from './AssistantHeader';
import { Composer } from './Composer';
import { FollowUps } from './FollowUps';
import { LockNotice } from './LockNotice';
import { MessageList } from './MessageList';
import { StarterQuestions } from './StarterQuestions';
import { useApplySuggestion } from './useApplySuggestion';

/** Between the composer and the open keyboard. */
const KEYBOARD_GAP = 8;

export function AssistantScreen({ route }: RootScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const messages = useChatMessages();
  const sending = useSendChatMessage();
  const isLocked = useIsAiLocked();
  const canSend = useIsOnline() && !isLocked && !sending.isPending;
  const applySuggestion = useApplySuggestion(route.params?.isFromEditor ?? false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const paddingBottom = useFooterInset();
  const followUps = messages.data?.[0]?.followUps ?? [];

  function reportReply(messageId: string): void {
    Keyboard.dismiss();
    setReportTarget({ kind: 'assistantReply', messageId });
  }

  function renderContent(): ReactNode {
    if (messages.data?.length || sending.isPending) {
      return (
        <MessageList
          messages={messages}
          pendingText={sending.isPending ? sending.variables : null}
          onApplySuggestion={applySuggestion}
          onReport={reportReply}
        />
      );
    }
    if (messages.data) {
      return <StarterQuestions isDisabled={!canSend} onSend={sending.mutate} />;
    }
    return hasLoadFailed(messages) ? (
      <LoadFailure query={messages} />
    ) : (
      <SkeletonGroup className="gap-4 px-screenInset pt-4">
        <Skeleton style={{ height: 48, width: '60%', alignSelf: 'flex-end' }} />
        <Skeleton style={{ height: 160 }} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen>
      <AssistantHeader canClear={Boolean(messages.data?.length) && !sending.isPending} />
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={KEYBOARD_GAP - paddingBottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1 overflow-hidden">{renderContent()}</View>
        <View className="gap-2.5 border-t border-outline pt-2.5" style={{ paddingBottom }}>
          {canSend && !sending.isError && followUps.length > 0 && (
            <FollowUps followUps={followUps} onSend={sending.mutate} />
          )}
          {isLocked ? <LockNotice /> : <Composer sending={sending} />}
        </View>
      </KeyboardAvoidingView>
      <ReportSheet
        target={reportTarget}
        title={t('assistant.report')}
        onClose={() => setReportTarget(null)}
      />
    </Screen>
  );
}
